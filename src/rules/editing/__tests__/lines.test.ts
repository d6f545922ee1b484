import fc from "fast-check";

import { EXERCISE_TYPES } from "@/data/line";

import { draftSaying, recordingOf } from "../../../../test/jest/drafts";
import { checkDictation } from "../../answers";
import { scoreTranscript } from "../../score";
import { chunkRange, writtenWords } from "../../writtenWords";
import { newExercise, newLine } from "../blanks";
import { withAnswers, wrongChoicesOf } from "../exercises";
import { withText, withWord } from "../lineText";
import { plainText } from "../plainText";
import { lineWith, NOTHING } from "../slots";
import { wordSpans } from "../wordTimes";

const RUNS = { seed: 11, numRuns: 200 };

const lineSaying = (text, known = []) => withText(newLine("line", draftSaying()), text, known);

const pieces = [
  "the",
  "I’m",
  "Íñigo",
  "$4.50",
  "8:30",
  "e-mail",
  ",",
  "”",
  "…",
  "\u00a0",
  "—",
  "\n",
];
const anyText = fc.array(fc.constantFrom(...pieces), { maxLength: 14 }).map((all) => all.join(" "));

describe("a line's text", () => {
  it.each([
    ["Hi.", [], "Hi"],
    ["Hi. Is this seat free?", ["seat free", "Is this seat free"], "Is this seat free"],
    ["Yes, it is. Good morning!", ["Good morning", "it is"], "it is"],
    ["It's $4.50 for a large coffee.", ["a large coffee"], "for a large coffee"],
    ["My name is Xochitl Reyes.", ["Xochitl Reyes"], "My name is"],
  ])("%s gets chunks and a dictation", (text, chunks, answer) => {
    expect(lineSaying(text)).toMatchObject({ chunks, exercises: [{ type: "dictation", answer }] });
  });

  it("gives only proposals that lie in the line, typed at once or key by key", () =>
    fc.assert(
      fc.property(anyText, (text) => {
        const line = lineSaying(text);
        const answers = line.exercises.map(({ answer }) => answer);
        for (const part of [...line.chunks, ...answers]) {
          expect(chunkRange(line.text_en, part)).not.toBeNull();
        }
        expect(answers.join("")).toMatch(/^[a-z’ ]*$/i);
        expect(new Set(line.words.map(({ id }) => id)).size).toBe(line.words.length);
        const typed = [...text].reduce(
          (now, key) => withText(now, now.text_en + key, []),
          lineSaying(""),
        );
        expect(typed).toEqual(line);
      }),
      RUNS,
    ));

  it("can be passed as it comes from a word processor", () => {
    const line = lineSaying(
      plainText("\ufeff“It’s\u00a0the oﬃ\u00adce cof\u200bfee,\r\nJose\u0301: $4.50.”"),
    );
    const said = "it's the office coffee José four dollars and fifty cents";
    expect(scoreTranscript(line.text_en, said).score).toBe(100);
    expect(checkDictation(line.exercises[0].answer, "it's the office coffee").correct).toBe(true);
  });

  it("takes glosses and phonetics from the course, but not another voice", () => {
    const known = { text: "Seat", gloss_es: "asiento", phonetic: "sit", audio_url: "course/a.mp3" };
    expect(lineSaying("Your seat, Nora.", [{ ...known, is_name: false }]).words).toMatchObject([
      { text: "Your", gloss_es: "", is_name: false },
      { text: "seat", gloss_es: "asiento", phonetic: "sit", audio_url: null },
      { text: "Nora", is_name: true },
    ]);
  });

  it("keeps a word's id and recording while another is typed against it", () => {
    const plain = lineSaying("A seat");
    const words = plain.words.map((word, n) => ({
      ...word,
      id: `w${n}`,
      audio_url: "course/a.wav",
    }));
    const retyped = ["A fseat", "A freeseat", "A free seat"].reduce(
      (now, text) => withText(now, text, [], words),
      { ...plain, words },
    );
    expect(retyped.words[2]).toEqual({ ...words[1], position: 2 });
  });

  it("keeps a dictation's explanation while the text is cleared and typed anew", () => {
    const line = lineSaying("Is this seat free?");
    const exercises = [{ ...line.exercises[0], explanation_es: "Es una pregunta." }];
    const retyped = withText(withText({ ...line, exercises }, "", []), "Is it free?", []);
    expect(retyped.exercises).toEqual([{ ...exercises[0], answer: "Is it free" }]);
  });

  it("takes a word out of the dictation once it is marked as a name", () => {
    const line = lineSaying("Xochitl is here.");
    expect(withWord(line, line.words[0].id, { is_name: true }).exercises).toMatchObject([
      { answer: "is here" },
    ]);
  });

  it("leaves alone the chunks and exercises that the editor has changed", () => {
    const own = { ...lineSaying("Is this seat free?"), chunks: ["this seat"], exercises: [] };
    expect(withText(own, "Is this seat taken?", [])).toMatchObject({
      chunks: ["this seat"],
      exercises: [],
    });
  });
});

it.each([
  [" Ana  Lo\u0301pez\n", "Ana López"],
  ["la oﬁ\u00adcina", "la oficina"],
  ["I´m here, it`s late", "I'm here, it's late"],
  ["Programa 👩\u200d💻", "Programa 👩\u200d💻"],
])("%j is stored as %j", (typed, stored) => expect(plainText(typed)).toBe(stored));

describe("word times", () => {
  it("cover every word in order, whichever were heard", () =>
    fc.assert(
      fc.property(anyText, fc.array(fc.boolean()), (text, wasHeard) => {
        const heard = wasHeard.map((is, n) =>
          is ? { start_ms: n * 100, end_ms: n * 100 + 80 } : null,
        );
        const spans = wordSpans(text, 2000, heard);
        const times = spans.flatMap(({ start_ms, end_ms }) => [start_ms, end_ms]);
        expect(spans).toEqual(writtenWords(text).map((_, n) => heard[n] ?? expect.anything()));
        expect(times).toEqual([...times].sort((a, b) => a - b));
      }),
      RUNS,
    ));
});

describe("a character's voice", () => {
  const line = lineSaying("Hello.");
  const [coach, retake, own] = ["coach", "retake", "own"].map((name) => recordingOf(line, name));
  const voiceAfter = (...steps) =>
    steps.reduce((now, [use, filling]) => lineWith(now, { use }, filling), line)
      .character_audio_url;

  it("is the coach's for as long as they have none of their own", () => {
    expect(voiceAfter(["coach", coach], ["coach", retake])).toBe(retake.key);
    expect(voiceAfter(["coach", coach], ["character", own], ["coach", retake])).toBe(own.key);
    expect(voiceAfter(["character", own], ["coach", coach], ["character", NOTHING])).toBe(
      coach.key,
    );
    expect(voiceAfter(["coach", coach], ["coach", NOTHING])).toBeNull();
  });
});

describe("new material", () => {
  const cast = [
    { id: "ana", name: "Ana" },
    { id: "ben", name: "Ben" },
  ];
  const glosses = [
    { text: "good", gloss_es: "buena" },
    { text: "morning", gloss_es: "mañana" },
  ];
  const line = { ...lineSaying("Good morning!", glosses), text_es: "¡Hola!", character_id: "ben" };
  const exerciseOf = (type) => newExercise({ id: "exercise", type }, line, cast);

  it("fills each kind of exercise from its line", () => {
    expect(EXERCISE_TYPES.map(exerciseOf)).toMatchObject([
      { answer: "Good morning", choices: null },
      { answer: "Ben", choices: ["Ben", "Ana"] },
      { answer: "", choices: [] },
      { prompt: "¿Qué significa **morning**?", choices: ["mañana", "buena"] },
      { prompt: "¡Hola!", answer: "Good morning!", choices: null },
      { answer: "", choices: [] },
    ]);
  });

  it("keeps a wrong choice that the answer passes through while it is typed", () => {
    const retype = (exercise, answer) => withAnswers(exercise, answer, wrongChoicesOf(exercise));
    const retyped = ["", "Ana", "Anabel"].reduce(retype, exerciseOf("voice_identify"));
    expect(retyped.choices).toEqual(["Anabel", "Ana"]);
  });

  it("gives a new line to whoever is being answered", () => {
    const lines = ["ana", "sam", "ben", "ben"].map((character_id) => ({ character_id }));
    expect(newLine("line", { ...draftSaying(), lines }).character_id).toBe("sam");
  });
});
