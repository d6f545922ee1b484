import type { Span } from "@/data/basics";

import { evenLoudness } from "./loudness";
import { durationMs, sampleCount, type Samples } from "./samples";
import { trimSilence } from "./silence";

const PAUSE_MS = 350;
/** Long enough to read a stage caption before its line. */
export const CAPTION_PAUSE_MS = 1600;

/** Makes a raw recording fit to stand beside the course's other voices. */
export const tidyTake = (samples: Samples): Samples => evenLoudness(trimSilence(samples));

export type Turn = { samples: Samples; hasCaption?: boolean };

/** Joins turns as they are, so that word times measured on a turn still hold within its span. */
export function joinTurns(turns: Turn[]): { samples: Samples; times: Span[] } {
  let clock = 0;
  const times = turns.map((turn) => {
    const start_ms = clock + (turn.hasCaption ? CAPTION_PAUSE_MS : PAUSE_MS);
    clock = start_ms + durationMs(turn.samples);
    return { start_ms, end_ms: clock };
  });
  const samples = new Int16Array(sampleCount(clock + PAUSE_MS));
  turns.forEach((turn, i) => samples.set(turn.samples, sampleCount(times[i]!.start_ms)));
  return { samples, times };
}
