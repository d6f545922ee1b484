import assert from "node:assert/strict";

import type { Samples } from "@/audio/samples";
import type { WordRange } from "@/data/scoring";
import { PASS_MARK } from "@/rules/score";

import { assessTake } from "../../functions/src/speech";

export async function scored(text: string, samples: Samples, range?: WordRange) {
  const result = await assessTake({ text, samples, range });
  assert.ok(result, `The take of «${text}» was taken for silence`);
  return { ...result, marks: result.words.map(({ mark }) => mark) };
}

export async function passes(text: string, samples: Samples, range?: WordRange) {
  const result = await assessTake({ text, samples, range });
  return result !== null && result.score >= PASS_MARK;
}
