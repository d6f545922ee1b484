import { shareAsync } from "expo-sharing";

import { files } from "./files";

/** Opens the share sheet. The friend gets the file under the name that it has here. */
export async function shareWav(path: string): Promise<void> {
  await shareAsync(await files.uri(path), {
    mimeType: "audio/wav",
    UTI: "com.microsoft.waveform-audio",
  });
}
