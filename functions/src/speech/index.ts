import { durationMs, type Samples } from "@/audio/samples";
import { isAudible, trimSilence } from "@/audio/silence";
import type { TakeScore, WordRange } from "@/data/scoring";
import { writtenWords } from "@/rules/writtenWords";

import { gatherEvidence } from "./evidence";
import { wordingsOf } from "./expectedWords";
import { framesOf } from "./frames";
import { markWords } from "./marks";
import { withRecogniser } from "./soundSwallower";
import { takeScoreOf } from "./takeScore";

type Take = { text: string; range?: WordRange | null; samples: Samples };

/** Scores a take of a text, or of `range` of its written words. Null if it is silent or too short. */
export async function assessTake({ text, range, samples: whole }: Take): Promise<TakeScore | null> {
  if (!isAudible(whole)) return null;
  const written = writtenWords(text)
    .slice(range?.from, range?.to)
    .map((word) => word.text);
  const samples = trimSilence(whole);
  // Trimming gives a view of the same memory, so its offset tells how much was cut in front.
  const cut = whole.subarray(0, (samples.byteOffset - whole.byteOffset) / whole.BYTES_PER_ELEMENT);
  const evidence = await withRecogniser((recogniser) => {
    const wordings = wordingsOf(written.join(" "), (word) => recogniser.lookUp(word));
    return gatherEvidence({ samples, frames: framesOf(samples) }, wordings, recogniser);
  });
  const words = markWords(evidence, written.length);
  return takeScoreOf(written, { words, gaps: evidence.gaps }, durationMs(cut));
}

let isWarm = false;

/** Loads the models and scores a buzz, so that the first real take finds its code compiled. */
export async function warmUp(): Promise<void> {
  if (isWarm) return;
  const buzz = new Int16Array(16_000).map((_, i) => ((i % 128) - 64) * Math.sin(i / 1600) * 100);
  await assessTake({ text: "Hi there", samples: buzz });
  isWarm = true;
}
