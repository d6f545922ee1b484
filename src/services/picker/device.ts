import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";
import { createVideoPlayer } from "expo-video";
import pTimeout from "p-timeout";

import type { Samples } from "@/audio/samples";
import { decodeWav, NotWavError } from "@/audio/wav";
import { FileRefusal } from "@/rules/editing/mediaFiles";
import { PATIENCE_MS } from "@/services/player/playback";

export const AUDIO_FORMATS = "WAV";

export const readPicked = ({ uri }: DocumentPickerAsset): Pick<Blob, "size" | "arrayBuffer"> =>
  new File(uri);

/** The picker hands over a copy in the app's cache, never the original. */
export function discardPicked({ uri }: DocumentPickerAsset): void {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}

/** Expo gives a phone no way to turn compressed audio into samples. */
export async function decodeAudio(bytes: Uint8Array): Promise<Samples> {
  try {
    return decodeWav(bytes);
  } catch (error) {
    throw error instanceof NotWavError ? new FileRefusal("needs_wav") : error;
  }
}

export async function videoDurationMs(uri: string): Promise<number> {
  const player = createVideoPlayer(uri);
  const unplayable = new FileRefusal("wrong_kind");
  const loaded = new Promise<number>((resolve, reject) => {
    player.addListener("sourceLoad", ({ duration }) => resolve(Math.round(duration * 1000)));
    player.addListener("statusChange", ({ status }) => status === "error" && reject(unplayable));
  });
  try {
    return await pTimeout(loaded, { milliseconds: PATIENCE_MS, message: unplayable });
  } finally {
    player.release();
  }
}
