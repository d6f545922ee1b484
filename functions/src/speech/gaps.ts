import type { FoundWord } from "./findWords";
import type { Frames } from "./frames";
import { mean } from "./sums";

type Sound = "quiet" | "hesitation" | "speech";

/** What each frame between two words holds. */
export type Gap = Sound[];

/** A voice 25 dB below the learner's is someone else's. */
const BACKGROUND_SHARE = 1 / 300;
const CLOSE_FIT = 2;

export const framesOfSound = (gap: Gap, sound: Sound): number =>
  gap.filter((frame) => frame === sound).length;

export function gapsAround(found: FoundWord[], frames: Frames): Gap[] {
  const voice = mean(found.flatMap(({ from, to }) => frames.energies.slice(from, to)));
  const sounds = frames.energies.map((energy, i): Sound => {
    if (frames.silence[i]! < CLOSE_FIT || energy < voice * BACKGROUND_SHARE) return "quiet";
    return frames.hesitation[i]! < CLOSE_FIT ? "hesitation" : "speech";
  });
  return [...found, undefined].map((next, i) => sounds.slice(found[i - 1]?.to, next?.from));
}
