import assert from "node:assert/strict";
import { test } from "node:test";

import { tidyTake } from "@/audio/conversation";
import { sampleCount } from "@/audio/samples";

import { assessTake } from "../../functions/src/speech";
import { seededChance } from "../../scripts/speech/chance";
import { cough, hum, inTurn, noise, silence } from "../../scripts/speech/sounds";
import { passes, scored } from "./assess";
import { recording, TRANSLATED } from "./recordings";

test("a silent or too short take gets no score", async () => {
  const blip = (await recording("I'm a student.")).subarray(sampleCount(300), sampleCount(750));
  for (const samples of [silence(0), silence(2000), blip]) {
    assert.equal(await assessTake({ text: "I'm a student.", samples }), null);
  }
});

for (const sound of [noise, hum, cough]) {
  test(`${sound.name} never passes`, async () => {
    const chance = seededChance(7);
    for (const ms of [300, 500, 800, 1500]) {
      const samples = tidyTake(inTurn(silence(300), sound(ms, chance), silence(300)));
      for (const text of ["Hi.", "Oh.", "No.", "She", "Six.", "Thank you.", "I'm a student."]) {
        assert.equal(await passes(text, samples), false, `${ms} ms passed as «${text}»`);
      }
    }
  });
}

for (const [line, spanish] of Object.entries(TRANSLATED)) {
  test(`«${spanish}» does not pass for «${line}»`, async () => {
    assert.equal(await passes(line, await recording(spanish)), false);
  });
}

test("another sentence does not pass, even if it holds the line's words", async () => {
  const samples = await recording("Room two oh five, at eight thirty.");
  for (const text of ["Where are you from?", "Thank you.", "five"]) {
    assert.equal(await passes(text, samples), false, text);
  }
});

test("half a line fails, and its words stay clear", async () => {
  const { score, marks, words } = await scored(
    "I need time for my English homework.",
    (await recording("I need a cap.")).subarray(0, sampleCount(700)),
  );
  assert.equal(score, 29);
  assert.deepEqual(marks.slice(0, 2), ["clear", "clear"]);
  assert.equal(words.at(-1).span, null);
});

for (const [line, said, missed, score] of [
  ["I can't come today.", "I can come today.", 1, 75],
  ["I can come today.", "I can't come today.", 1, 75],
  ["It's $13.", "It's thirty dollars.", 1, 50],
  ["It's 30 dollars.", "It's thirteen dollars.", 1, 67],
  ["I am not a student.", "I am a student.", 2, 80],
  ["I am a teacher.", "I am a student.", 3, 75],
]) {
  test(`«${said}» for «${line}» misses that one word`, async () => {
    const result = await scored(line, await recording(said));
    assert.deepEqual(
      [result.score, result.marks[missed], result.weakest],
      [score, "missed", missed],
    );
  });
}

test("an added «not» costs a word", async () => {
  const { score } = await scored("I am a student.", await recording("I am not a student."));
  assert.equal(score, 75);
});
