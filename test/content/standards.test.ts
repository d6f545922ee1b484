import assert from "node:assert/strict";
import { test } from "node:test";

import { EXERCISE_TYPES } from "@/data/line";
import { checkExercise } from "@/rules/answers";
import { emphasisRuns } from "@/rules/emphasis";
import { wordKey } from "@/rules/writtenWords";

import { readBuiltCourse } from "../../scripts/course/builtCourse";
import { CONTENT } from "../../scripts/course/paths";
import { assertEach } from "./assertEach";

const { stories, characters, drafts: units } = readBuiltCourse(CONTENT);
const lines = units.flatMap((unit) => unit.lines.map((line) => ({ ...line, unit })));
const exercises = lines.flatMap((line) => line.exercises);

test("four stories of four units lead from A1 to A2, and the first two units are free", () => {
  assert.deepEqual(
    units.map((unit) => [unit.order, unit.story_id, unit.level, unit.is_free, unit.coach]),
    Array.from({ length: 16 }, (_, i) => [
      i + 1,
      stories[Math.floor(i / 4)].id,
      i < 12 ? "A1" : "A2",
      i < 2,
      i % 2 ? "marco" : "elena",
    ]),
  );
  assert.ok(lines.length >= 150);
});

test("a character belongs to the story in which they first speak", () => {
  assertEach(
    characters,
    ({ id, story_id }) =>
      units.find((unit) => unit.character_ids.includes(id)).story_id === story_id,
  );
});

test("a unit has 8 to 12 lines, and each speaker at least three", () => {
  assertEach(units, (unit) => unit.lines.length >= 8 && unit.lines.length <= 12);
  assertEach(units, (unit) =>
    unit.character_ids.every(
      (id) => unit.lines.filter((line) => line.character_id === id).length >= 3,
    ),
  );
});

test("a unit says what the learner can now do, and has a fact for each speaker", () => {
  assertEach(units, (unit) => unit.can_do_es.startsWith("Ya puedes "));
  assertEach(units, (unit) =>
    unit.character_ids.every((id) => unit.facts.some((fact) => fact.character_id === id)),
  );
});

test("a unit has a video and all six types of exercise", () => {
  assertEach(units, (unit) => unit.lines.some((line) => line.grammar_video_url));
  assertEach(
    units,
    (unit) =>
      new Set(unit.lines.flatMap((line) => line.exercises.map(({ type }) => type))).size ===
      EXERCISE_TYPES.length,
  );
});

test("from the third unit on, at least half of the words have been met before", () => {
  const uncontracted = (word) => wordKey(word).replace(/n't$|'\w+$/, "");
  const wordsOf = (unit) =>
    unit.lines.flatMap((line) => line.words.map(({ text }) => uncontracted(text)));
  assertEach(units.slice(2), (unit) => {
    const known = new Set(units.slice(0, units.indexOf(unit)).flatMap(wordsOf));
    const words = wordsOf(unit);
    return words.filter((word) => known.has(word)).length >= words.length / 2;
  });
});

test("a line has at most 6 words in the free units, 9 in the rest of A1 and 12 in A2", () => {
  assertEach(
    lines,
    ({ words, unit }) => words.length <= (unit.is_free ? 6 : { A1: 9, A2: 12 }[unit.level]),
  );
});

test("a line of several words has chunks, and every line two or three exercises", () => {
  assertEach(lines, (line) => line.chunks.length > 0 || line.words.length === 1);
  assertEach(lines, (line) =>
    (line.unit.order === 1 ? [2] : [2, 3]).includes(line.exercises.length),
  );
});

test("no two lines share a note", () => {
  for (const note of ["grammar_note_es", "pronunciation_note_es"]) {
    assertEach(lines, (line) => lines.find((other) => other[note] === line[note]) === line);
  }
});

test("every bold or italic mark is closed", () => {
  const isClosed = (text) => emphasisRuns(text).every((run) => !run.text.includes("*"));
  assertEach(lines, (line) =>
    [line.grammar_note_es, line.pronunciation_note_es, ...line.pattern].every(isClosed),
  );
  assertEach(exercises, ({ prompt, explanation_es, choice_feedback }) =>
    [prompt, explanation_es, ...choice_feedback.map((wrong) => wrong.feedback_es)].every(isClosed),
  );
});

test("a dictation has no inner punctuation or digits, which the ear cannot settle", () => {
  assertEach(
    exercises,
    ({ type, answer }) => type !== "dictation" || /^[a-z' ]+[.!?]?$/i.test(answer),
  );
});

test("an exercise takes each of its right answers", () => {
  assertEach(exercises, (exercise) =>
    [exercise.answer, ...exercise.alternatives].every(
      (answer) => checkExercise(exercise, answer).correct,
    ),
  );
});

test("an exercise refuses a wrong answer and says why", () => {
  assertEach(exercises, (exercise) =>
    (exercise.choices ?? ["something else"])
      .filter((choice) => choice !== exercise.answer)
      .map((choice) => checkExercise(exercise, choice))
      .every(({ correct, why_es }) => !correct && why_es !== ""),
  );
});
