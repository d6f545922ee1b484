import { tidyTake } from "@/audio/conversation";
import { durationMs, type Samples } from "@/audio/samples";
import { isAudible, MAX_TAKE_MS, trimSilence } from "@/audio/silence";
import type { Slot } from "@/data/material";

export const MAX_MEGABYTES = { audio: 10, video: 50, picture: 5 };
export type FileKind = keyof typeof MAX_MEGABYTES;

export function fileKindOf({ use }: Slot): FileKind {
  if (use === "photo" || use === "mood_photo") return "picture";
  return use === "coach_video" || use === "grammar_video" ? "video" : "audio";
}

export type RefusalReason =
  "empty" | "too_big" | "wrong_kind" | "needs_wav" | "silent" | "too_long";

export class FileRefusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(reason);
    this.reason = reason;
  }
}

/** By their first bytes, as a name can lie. Video and pictures are those that every phone shows. */
const FORMATS: [FileKind, extension: string, start: RegExp][] = [
  ["picture", "png", /^\x89PNG/],
  ["picture", "jpg", /^\xff\xd8\xff/],
  ["picture", "webp", /^RIFF[^]{4}WEBP/],
  ["video", "mov", /^[^]{4}ftypqt/],
  ["video", "mp4", /^[^]{4}ftyp(?!M4A|hei|mif1|avif)/],
  ["audio", "wav", /^RIFF[^]{4}WAVE/],
  ["audio", "mp3", /^(ID3|\xff[\xe0-\xff])/],
  ["audio", "m4a", /^[^]{4}ftyp/],
  ["audio", "ogg", /^OggS/],
];

export function checkSize(kind: FileKind, bytes: number): void {
  if (bytes === 0) throw new FileRefusal("empty");
  if (bytes > MAX_MEGABYTES[kind] * 1024 * 1024) throw new FileRefusal("too_big");
}

/** Refuses a file that is not of this kind. */
export function extensionOf(kind: FileKind, bytes: Uint8Array): string {
  const head = String.fromCharCode(...bytes.subarray(0, 12));
  const format = FORMATS.find(([each, , start]) => each === kind && start.test(head));
  if (!format) throw new FileRefusal("wrong_kind");
  return format[1];
}

/** A file's sound, made like a take recorded in the app. */
export function usableSpeech(samples: Samples): Samples {
  if (!isAudible(samples)) throw new FileRefusal("silent");
  if (durationMs(trimSilence(samples)) > MAX_TAKE_MS) throw new FileRefusal("too_long");
  return tidyTake(samples);
}
