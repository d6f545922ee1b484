import assert from "node:assert/strict";
import { test } from "node:test";

import { sampleCount } from "@/audio/samples";
import { scoreTranscript } from "@/rules/score";

import { seededChance } from "../../scripts/speech/chance";
import { amplified, inTurn, silence, withNoise } from "../../scripts/speech/sounds";
import { passes, scored } from "./assess";
import { recording } from "./recordings";

const HARDSHIPS = {
  quiet: (samples) => amplified(samples, 0.03),
  clipped: (samples) => amplified(samples, 12),
  noisy: (samples) => withNoise(samples, 12, seededChance(3)),
  "after a pause": (samples) => withNoise(inTurn(silence(3000), samples), 30, seededChance(3)),
  "after an «eh»": async (samples) => inTurn(await recording("Eh."), samples),
};

for (const [name, change] of Object.entries(HARDSHIPS)) {
  test(`the right line passes when it is ${name}`, async () => {
    for (const line of ["I'm a student.", "I can't come today.", "It's thirteen dollars."]) {
      assert.ok(await passes(line, await change(await recording(line))), line);
    }
  });
}

for (const [line, said] of [
  ["I’m a student.", "I am a student."],
  ["I am a student.", "I'm a student."],
  ["I cannot come today.", "I can't come today."],
  ["Room 205, at 8:30.", "Room two oh five, at eight thirty."],
  ["It's $4.50.", "It's four dollars and fifty cents."],
  ["It's R-E-Y-E-S.", "It's R, E, Y, E, S."],
  ["Meet Brindleworth & Quitzía.", "Meet Brindleworth and Keetseeah."],
  ["<I> | (am) [a]; /student/*", "I am a student."],
]) {
  test(`«${line}» may be said as «${said}»`, async () => {
    assert.equal((await scored(line, await recording(said))).score, 100);
  });
}

test("any text can be scored, and its score is its transcript's", async () => {
  const samples = await recording("I'm a student.");
  for (const text of ["…", "你好 🙂 ½ Ørsted's", "9".repeat(40), "I'm a student. ".repeat(20)]) {
    const { score, transcript } = await scored(text, samples);
    assert.ok(score < 20, text);
    assert.equal(score, scoreTranscript(text, transcript).score);
  }
});

test("spans are in the take's own clock, and a word cut by its span passes alone", async () => {
  const samples = inTurn(silence(2000), await recording("I'm a student."));
  const { span } = (await scored("I'm a student.", samples)).words[2];
  const cut = samples.subarray(sampleCount(span.start_ms), sampleCount(span.end_ms));
  const alone = await scored("I'm a student.", inTurn(cut, silence(200)), { from: 2, to: 3 });
  assert.ok(span.start_ms > 2000);
  assert.deepEqual([alone.score, alone.marks], [100, ["clear"]]);
});
