import assert from "node:assert/strict";
import { test } from "node:test";

import { SLIPS } from "@/data/scoring";
import { chunkRange } from "@/rules/writtenWords";

import { scored } from "./assess";
import { recording, SLIPPED } from "./recordings";

for (const slip of SLIPS) {
  const [line, word, slipped] = SLIPPED[slip];
  const said = line.replace(word, slipped);

  test(`«${slipped}» for «${word}» is named as the slip «${slip}» and costs nothing`, async () => {
    const { score, words, weakest } = await scored(line, await recording(said));
    assert.equal(weakest, chunkRange(line, word).from);
    assert.deepEqual([score, words[weakest].mark, words[weakest].slip], [100, "polish", slip]);
  });

  test(`«${said}» shows no slip when it is the line`, async () => {
    const { score, words } = await scored(said, await recording(said));
    assert.deepEqual([score, words.filter((heard) => heard.slip)], [100, []]);
  });
}
