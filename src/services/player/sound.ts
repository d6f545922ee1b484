import type { MediaKey, Span } from "@/data/basics";

/** A stored clip or a file on the device, whole or in part. */
export type Sound = ({ key: MediaKey } | { path: string }) & { span?: Span };

export type PlayOutcome = "finished" | "stopped" | "failed";

export const SLOW_RATE = 0.7;

/** Equal for two descriptions of the same sound. */
export const soundId = (sound: Sound): string =>
  ["key" in sound ? sound.key : sound.path, sound.span?.start_ms, sound.span?.end_ms].join("#");
