import assert from "node:assert/strict";
import { test } from "node:test";

import { assessTake } from "../../functions/src/speech";
import { soundOut } from "../../functions/src/speech/letterToSound";
import { withRecogniser } from "../../functions/src/speech/soundSwallower";
import { recording } from "./recordings";

const takeOf = async (text, said) => ({ text, samples: await recording(said) });

test("takes that arrive together do not mix", async () => {
  const takes = await Promise.all([
    takeOf("I'm a student.", "I'm a student."),
    takeOf("I can't come today.", "I can come today."),
    takeOf("Thank you.", "It's thirty dollars."),
  ]);
  const together = await Promise.all(takes.map(assessTake));
  for (const i of [2, 1, 0]) assert.deepEqual(await assessTake(takes[i]), together[i]);
});

test("a decoder fault does not spoil the take that waits behind it", async () => {
  const take = await takeOf("Hi. Is this seat free?", "Hi. Is this sit free?");
  const expected = await assessTake(take);
  const fault = withRecogniser((recogniser) =>
    recogniser.recognise(take.samples, [
      { variants: [["NO", "SUCH"]], rivals: [], followsPause: false },
    ]),
  );
  const next = assessTake(take);
  await assert.rejects(fault);
  assert.deepEqual(await next, expected);
});

test("a name in no dictionary is read the English way and the Spanish way", () => {
  const readings = (name) => soundOut(name).map((phones) => phones.join(" "));
  assert.deepEqual(readings("quijano"), ["K W IH JH AE N OW", "K IY HH AA N OW"]);
  assert.deepEqual(readings("brindle"), ["B R IH N D AH L", "B R IY N D L EY"]);
  assert.deepEqual(readings("huelles"), ["HH AH EH L Z", "W EH Y EH S"]);
});
