import { FRAME_MS, frameLevels } from "./loudness";
import { durationMs, sampleCount, type Samples } from "./samples";

export const MIN_TAKE_MS = 500;
export const MAX_TAKE_MS = 15_000;

/** -56 dBFS: below a whisper at arm's length. */
const FAINTEST_SOUND = 0.0016;
/** A finger on the glass is shorter than this; a syllable is longer. */
const SHORTEST_SOUND_FRAMES = 3;
/** Keeps the soft edges of speech, such as a first «h» or a last «th». */
const MARGIN_MS = 140;

/** The first and last frame of whatever stands out from the room's steady noise. */
function soundedFrames(samples: Samples): { first: number; last: number } | null {
  const levels = frameLevels(samples);
  const sorted = [...levels].sort((a, b) => a - b);
  const room = sorted[Math.floor(sorted.length / 20)] ?? 0;
  const loudest = sorted.at(-SHORTEST_SOUND_FRAMES) ?? 0;
  const threshold = Math.max(FAINTEST_SOUND, room * 2, loudest / 40);
  let found: { first: number; last: number } | null = null;
  let run = 0;
  for (let frame = 0; frame < levels.length; frame++) {
    run = levels[frame]! > threshold ? run + 1 : 0;
    if (run < SHORTEST_SOUND_FRAMES) continue;
    found ??= { first: frame - run + 1, last: frame };
    found.last = frame;
  }
  return found;
}

/** Whether a take is long enough, and has enough sound, to count. */
export const isAudible = (samples: Samples): boolean =>
  durationMs(samples) >= MIN_TAKE_MS && soundedFrames(samples) !== null;

/** Cuts the silence at both ends and keeps the pauses within. */
export function trimSilence(samples: Samples): Samples {
  const sounded = soundedFrames(samples);
  if (!sounded) return samples;
  return samples.subarray(
    Math.max(0, sampleCount(sounded.first * FRAME_MS - MARGIN_MS)),
    sampleCount((sounded.last + 1) * FRAME_MS + MARGIN_MS),
  );
}
