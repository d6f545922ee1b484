import { files } from "./files";

/** Opens the browser's share sheet, or downloads the file where it has none or will not open it. */
export async function shareWav(path: string): Promise<void> {
  const name = path.slice(path.lastIndexOf("/") + 1);
  const wav = new File([new Uint8Array(await files.readBytes(path))], name, { type: "audio/wav" });
  if (navigator.canShare?.({ files: [wav] })) {
    try {
      return await navigator.share({ files: [wav] });
    } catch (error) {
      if (error instanceof DOMException && error.name === "AbortError") return;
    }
  }
  const link = document.createElement("a");
  link.href = await files.uri(path);
  link.download = name;
  link.click();
}
