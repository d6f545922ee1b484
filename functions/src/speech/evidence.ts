import { sampleCount, type Samples } from "@/audio/samples";

import type { Wording } from "./expectedWords";
import { findWords, SHORTEST_PAUSE, type FoundWord } from "./findWords";
import type { Frames } from "./frames";
import { gapsAround, type Gap } from "./gaps";
import { holdsSpeech } from "./holdsSpeech";
import { FRAME_MS } from "./network/melBands";
import type { Fit, Recogniser } from "./recogniser";
import { rivalsOf, type Rival } from "./rivals";

export type WordEvidence = FoundWord & {
  rivals: Rival[];
  /** The recogniser's fit of the word itself, and of the best of it and its rivals. */
  rightFit: Fit | undefined;
  freeFit: Fit | undefined;
};

/** `gaps` has one entry before each word, and one after the last. */
export type Evidence = { frames: Frames; words: WordEvidence[]; gaps: Gap[]; foundShare: number };

const MARGIN_FRAMES = 10;

/** Pauses cost the recogniser time, and skew the mean spectrum that it takes away. */
function withoutGaps(samples: Samples, found: FoundWord[]): Samples {
  const kept = new Int16Array(samples.length);
  let [length, read] = [0, 0];
  for (const { from, to } of found) {
    const first = Math.max(read, sampleCount((from - MARGIN_FRAMES) * FRAME_MS));
    const part = samples.subarray(first, sampleCount((to + MARGIN_FRAMES) * FRAME_MS));
    kept.set(part, length);
    [length, read] = [length + part.length, first + part.length];
  }
  return kept.subarray(0, length);
}

/** How much better than the word itself the recogniser finds a rival to fit. Zero unless it won. */
export function recogniserLead({ rightFit, freeFit }: WordEvidence, rival: Rival): number {
  if (!rightFit || freeFit?.phones.join() !== rival.phones.join()) return 0;
  return rightFit.misfit - (freeFit.misfit * rightFit.frames) / freeFit.frames;
}

/** The network finds the words and their likeliest rivals; the recogniser gives a second opinion. */
export function gatherEvidence(
  { samples, frames }: { samples: Samples; frames: Frames },
  wordings: Wording[],
  recogniser: Recogniser,
): Evidence {
  const found = holdsSpeech(frames) ? findWords(frames, wordings) : [];
  const words = found.map((word, i) => ({ ...word, rivals: rivalsOf(frames, found, i) }));
  const { right, free } = recogniser.recognise(
    withoutGaps(samples, found),
    words.map(({ word, rivals, from }, i) => ({
      followsPause: from - (found[i - 1]?.to ?? 0) >= SHORTEST_PAUSE,
      variants: word.variants,
      rivals: rivals.map(({ phones }) => phones),
    })),
  );
  const covered = new Set(found.flatMap(({ wording }) => [wording.from, wording.to - 1]));
  return {
    frames,
    words: words.map((word, i) => ({ ...word, rightFit: right[i], freeFit: free[i] })),
    gaps: gapsAround(found, frames),
    foundShare: covered.size / Math.max(1, ...wordings.map(({ to }) => to)),
  };
}
