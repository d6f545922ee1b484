import { appendFileSync, writeFileSync } from "node:fs";

import { gatherEvidence } from "../../../functions/src/speech/evidence";
import { framesOf } from "../../../functions/src/speech/frames";
import { figuresOf } from "../../../functions/src/speech/judge/figures";
import { withRecogniser } from "../../../functions/src/speech/soundSwallower";
import { judgeExamples } from "./examples";

/** The experts rate 7 and up a word that is right but accented, and 3 and under another word. */
const doubtFrom = (accuracy: number) => Math.max(0, Math.min(1, (7 - accuracy) / 4));

/** Writes what trainJudge.py learns from: each found word's figures, and the right doubt. */
export async function describeWords(corpus: string, file: string): Promise<void> {
  const recogniser = await withRecogniser((lent) => lent);
  writeFileSync(file, "");
  for await (const example of judgeExamples(corpus, (word) => recogniser.lookUp(word))) {
    const { samples, wordings, asked } = example;
    const evidence = gatherEvidence({ samples, frames: framesOf(samples) }, wordings, recogniser);
    figuresOf(evidence).forEach((figures, i) => {
      const doubt = doubtFrom(asked[evidence.words[i]!.wording.from]!.accuracy);
      appendFileSync(file, `${JSON.stringify({ figures, doubt })}\n`);
    });
  }
}
