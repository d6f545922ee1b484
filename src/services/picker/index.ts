import { getDocumentAsync } from "expo-document-picker";

import type { Samples } from "@/audio/samples";
import { checkSize, extensionOf, usableSpeech, type FileKind } from "@/rules/editing/mediaFiles";

import { AUDIO_FORMATS, decodeAudio, discardPicked, readPicked, videoDurationMs } from "./device";

const MIME_TYPES: Record<FileKind, string[]> = {
  audio: ["audio/*"],
  video: ["video/mp4", "video/quicktime"],
  picture: ["image/jpeg", "image/png", "image/webp"],
};

export const FORMAT_NAMES: Record<FileKind, string> = {
  audio: AUDIO_FORMATS,
  video: "MP4, MOV",
  picture: "JPG, PNG, WebP",
};

export type PickedFile = {
  bytes: Uint8Array<ArrayBuffer>;
  extension: string;
  /** Only for a video that states it. */
  durationMs: number | null;
};

/** Gives null if nothing was chosen, and rejects with a `FileRefusal` if it cannot be used. */
export async function pickFile(kind: FileKind): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: MIME_TYPES[kind], base64: false })).assets?.[0];
  if (!asset) return null;
  try {
    const file = readPicked(asset);
    checkSize(kind, file.size);
    const bytes = new Uint8Array(await file.arrayBuffer());
    const extension = extensionOf(kind, bytes);
    const durationMs = kind === "video" ? await videoDurationMs(asset.uri) : null;
    // A video that was recorded as a stream may call itself endless.
    return { bytes, extension, durationMs: Number.isFinite(durationMs) ? durationMs : null };
  } finally {
    discardPicked(asset);
  }
}

export async function pickSpeech(): Promise<Samples | null> {
  const file = await pickFile("audio");
  return file && usableSpeech(await decodeAudio(file.bytes));
}
