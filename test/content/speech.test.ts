import assert from "node:assert/strict";
import { test } from "node:test";

import { CONTENT } from "../../scripts/course/paths";
import { ipaOf } from "../../scripts/course/phonetics/ipa";
import { readCourse } from "../../scripts/course/source/readCourse";
import { melodyOf } from "../../scripts/course/speech/melody";
import { scriptOf } from "../../scripts/course/speech/script";
import { withWeakForms } from "../../scripts/course/speech/weakForms";

const world = readCourse(CONTENT, []);

const phonetics = (line) =>
  withWeakForms(scriptOf(line, world), world.pronunciations)
    .flatMap(({ said }) => said.map(({ phones }) => ipaOf(phones)))
    .join(" ");

for (const [en, ipa] of Object.entries({
  "seat, sit": "siːt sɪt",
  "I'm a student.": "aɪm ə ˈstuːdənt",
  "mistake, exams, around": "mɪˈsteɪk ɪɡˈzæmz əˈraʊnd",
  "13, 30": "ˌθɜːrˈtiːn ˈθɜːrti",
  "understand the notebook": "ˌʌndərˈstænd ðə ˈnoʊtbʊk",
  "Ana Reyes": "ˈɑːnə ˈreɪes",
  "A-N-A": "eɪ en eɪ",
  "I can go to the airport.": "aɪ kən ɡoʊ tə ði ˈerpɔːrt",
  "Yes, I can. Look!": "jes aɪ kæn lʊk",
})) {
  test(`"${en}" is written /${ipa}/`, () => assert.equal(phonetics({ en }), ipa));
}

test("a writer's phones and stress win over the dictionary and the weak forms", () => {
  assert.equal(
    phonetics({ en: "I read it", words: [{}, { arpabet: ["R", "EH1", "D"] }, {}] }),
    "aɪ red ɪt",
  );
  assert.equal(phonetics({ en: "I can go", stress: ["can"] }), "aɪ kæn ɡoʊ");
});

const tunes = (line) =>
  scriptOf(line, world)
    .flatMap(({ pause, tune }) => (pause === "none" ? [] : tune))
    .join(" ");

for (const [en, expected] of Object.entries({
  "Hi. Is this seat free?": "fall rise",
  "And where are you from?": "fall",
  "Kate, what are you doing?": "fall fall",
  "Do you know where it is?": "rise",
  "What? Say it again, please.": "rise fall",
  "Are you okay, Ana?": "rise",
  "They're in your bag, right?": "fall rise",
  "Will you come back, or will you stay?": "rise fall",
})) {
  test(`the phrases of "${en}" go: ${expected}`, () => assert.equal(tunes({ en }), expected));
}

test("a writer's tune applies to the last sentence", () => {
  assert.equal(tunes({ en: "Sorry. You did what?", tune: "rise" }), "fall rise");
});

/** The melody when every phone lasts 100 ms. */
function melody(line) {
  const script = scriptOf(line, world);
  const phones = script.flatMap(({ said }) => said).flatMap((word) => word.phones);
  return melodyOf(
    script,
    phones.map((_, i) => ({ start_ms: i * 100, end_ms: i * 100 + 100 })),
  );
}

const highest = (points) => points.reduce((top, point) => (point[1] >= top[1] ? point : top));

test("a question ends on its highest pitch, and a statement on its lowest", () => {
  const question = melody({ en: "Is this seat free?" });
  assert.equal(highest(question), question.at(-1));
  const statement = melody({ en: "This seat is free." }).map(([, semitones]) => semitones);
  assert.equal(Math.min(...statement), statement.at(-1));
});

test("the peak moves to the word that a writer stresses", () => {
  const peakPhone = (stress) =>
    Math.floor(highest(melody({ en: "It's my bag.", stress }))[0] / 100);
  // IH T S, M AY, B AE G
  assert.deepEqual([peakPhone([]), peakPhone(["my"])], [6, 4]);
});
