import fc from "fast-check";

import { aDraft, aLine, anExercise, castOf, timingOf } from "../../../test/support/drafts";
import { publishProblems } from "../publishing";
import { unitOf } from "../publishingUnit";

const TEXT = "Is this seat free?";
const surroundings = { ...castOf("u"), units: [{ id: "other", line_ids: ["other-1"] }] };
const problemsOf = (draft) => publishProblems(draft, surroundings);
const withFirstLine = (changes) =>
  aDraft("u", { lines: [aLine("u-1", "u-ana", TEXT, changes), aLine("u-2", "u-ben", "Yes.")] });

const UNIT_FAULTS = [
  ["no_title", { title_es: " " }],
  ["unknown_story", { story_id: "gone" }],
  ["unknown_character", { facts: [{ character_id: "gone", text_es: "Canta." }] }],
  ["no_lines", { lines: [], dialogue_audio_url: null }],
  ["one_speaker", { lines: [aLine("u-1", "u-ana", "Hi."), aLine("u-2", "u-ana", "Hello?")] }],
  ["no_dialogue_audio", { dialogue_audio_url: null }],
  ["no_dialogue_audio", { dialogue_times: [] }],
  ["foreign_media", { dialogue_audio_url: "users/ana/performances/p.wav" }],
];

const LINE_FAULTS = [
  ["no_speaker", { character_id: null }],
  ["unknown_character", { character_id: "gone" }],
  ["no_text", { text_en: "…", chunks: ["seat"] }],
  ["no_translation", { text_es: "\u00a0" }],
  ["no_coach_audio", { coach_audio_url: null }],
  ["no_coach_audio", { coach_timing: null }],
  ["no_perform_audio", { character_audio_url: null }],
  ["no_perform_audio", { character_audio_url: "course/line.mp3" }],
  ["no_perform_audio", { character_timing: null }],
  ["audio_outdated", { text_en: "Excuse me, is this seat free?" }],
  ["too_long", { coach_timing: timingOf(TEXT, 15_001) }],
  ["too_long", { character_timing: timingOf(TEXT, 15_001) }],
  ["chunk_not_in_line", { chunks: ["seat free", "this free"] }],
];

test("a complete draft has no problems", () => {
  expect(problemsOf(aDraft("u"))).toEqual([]);
});

test.each(UNIT_FAULTS)("finds %s in a unit", (code, changes) => {
  expect(problemsOf(aDraft("u", changes))).toEqual([{ code }]);
});

test.each(LINE_FAULTS)("finds %s in a line", (code, changes) => {
  expect(problemsOf(withFirstLine(changes))).toEqual([{ code, line_id: "u-1" }]);
});

test.each([
  ["no_prompt", { prompt: "" }],
  ["no_answer", { answer: " " }],
  ["no_answer", { type: "dictation", prompt: "", choices: null, answer: "?" }],
  ["answer_not_in_choices", { answer: "be" }],
  ["answer_not_in_choices", { choices: null }],
  ["repeated_choice", { answer: "I'm", choices: ["I'm", "I’m "] }],
  ["one_choice", { answer: "is", choices: ["is"] }],
  ["unheard_dictation", { type: "dictation", choices: null, answer: "Is that seat free" }],
])("finds %s in an exercise", (code, changes) => {
  const draft = withFirstLine({ exercises: [anExercise("u-1", changes)] });
  expect(problemsOf(draft)).toEqual([{ code, line_id: "u-1", exercise_id: "u-1-quiz" }]);
});

test("a story needs a title, and a speaker a name", () => {
  const [ana, ...others] = surroundings.characters;
  const blanks = {
    stories: surroundings.stories.map((story) => ({ ...story, title: "" })),
    characters: [{ ...ana, name: " " }, ...others],
  };
  expect(publishProblems(aDraft("u"), { ...surroundings, ...blanks })).toEqual([
    { code: "untitled_story" },
    { code: "unnamed_speaker", line_id: "u-1" },
  ]);
});

test("a line that was never recorded lacks only its coach audio", () => {
  const draft = withFirstLine({
    coach_audio_url: null,
    coach_timing: null,
    character_audio_url: null,
    character_timing: null,
  });
  expect(problemsOf({ ...draft, dialogue_audio_url: null, dialogue_times: [] })).toEqual([
    { code: "no_coach_audio", line_id: "u-1" },
  ]);
});

test.each(["other-1", "u-2"])("a line cannot share the id %s", (id) => {
  expect(problemsOf(withFirstLine({ id }))).toEqual([{ code: "line_id_taken", line_id: id }]);
});

test("a unit's published copy does not take its line ids", () => {
  const units = [{ id: "u", line_ids: ["u-1", "u-2"] }];
  expect(publishProblems(aDraft("u"), { ...surroundings, units })).toEqual([]);
});

test("a chunk typed plainly fits a line pasted from a word processor", () => {
  const line = aLine("u-1", "u-ana", "“It’s\u00a0$4.50,” José.", { chunks: ["it's $4.50"] });
  expect(problemsOf(withFirstLine(line))).toEqual([]);
});

test("no mix of faults hides them all, and a draft without problems can be copied", () => {
  const merged = (faults) => Object.assign({}, ...faults.map(([, changes]) => changes));
  const some = (faults) => fc.subarray(faults, { maxLength: 3 });
  const property = fc.property(some(UNIT_FAULTS), some(LINE_FAULTS), (ofUnit, ofLine) => {
    const draft = { ...withFirstLine(merged(ofLine)), ...merged(ofUnit) };
    const isSound = ofUnit.length + ofLine.length === 0;
    expect(problemsOf(draft).length === 0).toBe(isSound);
    if (isSound) expect(unitOf(draft).status).toBe("published");
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});
