import { chunkRange, wordKey, writtenWords } from "@/rules/writtenWords";

import { lookUp } from "../phonetics/lookUp";
import type { Pronunciations } from "./courseSchemas";
import { repeats, under, type Flaw } from "./flaw";
import { sentenceOf } from "./tiles";
import type { Delivery, ExerciseSource, LineSource } from "./unitSchema";

type Context = { speakers: string[]; pronunciations: Pronunciations };

export function* unsayable(text: string, pronunciations: Pronunciations): Iterable<Flaw> {
  const words = writtenWords(text);
  if (words.length === 0) yield { at: [], cause: `"${text}" has no words to say` };
  for (const word of words) {
    if (lookUp(word.text, pronunciations)) continue;
    yield { at: [], cause: `"${word.text}" has no pronunciation; add it to pronunciations.yaml` };
  }
}

function* wordFlaws(line: LineSource, { pronunciations }: Context): Iterable<Flaw> {
  const written = writtenWords(line.en);
  for (const [i, word] of line.words.entries()) {
    const expected = written[i]?.text;
    if (wordKey(word.en) !== wordKey(expected ?? "")) {
      const found = expected ? `"${expected}"` : "no more words";
      return yield { at: ["words", i], cause: `"${word.en}" stands where the line has ${found}` };
    }
    if (!word.arpabet) yield* under(["words", i], unsayable(word.en, pronunciations));
  }
  const missing = written[line.words.length];
  if (missing) yield { at: ["words"], cause: `the word "${missing.text}" is not listed` };
}

function* chunkFlaws({ en, chunks }: LineSource): Iterable<Flaw> {
  for (const [i, chunk] of chunks.entries()) {
    const flaw = (cause: string) => ({ at: ["chunks", i], cause: `the chunk "${chunk}" ${cause}` });
    const range = chunkRange(en, chunk);
    if (!range) yield flaw("is not a run of the line's words");
    else if (range.to - range.from === writtenWords(en).length) yield flaw("is the full line");
    else if (chunks.indexOf(chunk) < i) yield flaw("is listed twice");
  }
}

function* stressFlaws(text: string, { stress = [] }: Delivery): Iterable<Flaw> {
  const keys = writtenWords(text).map((word) => wordKey(word.text));
  for (const word of stress) {
    if (keys.includes(wordKey(word))) continue;
    yield { at: ["stress"], cause: `"${word}" is not a word of "${text}"` };
  }
}

function* exerciseFlaws(exercise: ExerciseSource, en: string, context: Context): Iterable<Flaw> {
  if (exercise.type === "dictation" && !chunkRange(en, exercise.answer)) {
    yield { at: ["answer"], cause: "a dictation must be the line or a run of its words" };
  }
  if (exercise.type === "voice_identify") {
    yield* under(["says"], unsayable(exercise.says, context.pronunciations));
    if (!context.speakers.includes(exercise.speaker)) {
      yield { at: ["speaker"], cause: `"${exercise.speaker}" does not speak in this unit` };
    }
  }
  if ("wrong" in exercise && Object.hasOwn(exercise.wrong, exercise.answer)) {
    yield { at: ["wrong", exercise.answer], cause: "the answer is among the wrong choices" };
  }
}

/** What a line's shape alone cannot show. */
export function* lineFlaws(line: LineSource, context: Context): Iterable<Flaw> {
  yield* wordFlaws(line, context);
  yield* chunkFlaws(line);
  yield* stressFlaws(line.en, line);
  yield* under(["exercises"], repeats(line.exercises, "type"));
  for (const [i, exercise] of line.exercises.entries()) {
    yield* under(["exercises", i], exerciseFlaws(exercise, line.en, context));
  }
  for (const [i, step] of (line.video?.steps ?? []).entries()) {
    const sentence = sentenceOf(step.tiles);
    yield* under(["video", "steps", i, "tiles"], unsayable(sentence, context.pronunciations));
    yield* under(["video", "steps", i], stressFlaws(sentence, step));
  }
}
