import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { explainPhonetic } from "@/rules/phoneticSymbols";
import { publishProblems } from "@/rules/publishing";
import { summaryOf, unitOf } from "@/rules/publishingUnit";
import { writtenWords } from "@/rules/writtenWords";

import { assembleAsBuilt } from "../../scripts/course/assemble/course";
import { bundledModule } from "../../scripts/course/assemble/outputs";
import { readBuiltCourse } from "../../scripts/course/builtCourse";
import { builtPaths, CONTENT, ROOT } from "../../scripts/course/paths";
import { readCourse } from "../../scripts/course/source/readCourse";
import { assertEach } from "./assertEach";

const course = readBuiltCourse(CONTENT);
const lines = course.drafts.flatMap((unit) => unit.lines);
const words = lines.flatMap((line) => line.words);

test("the built course is what the YAML gives (if not, run `npm run course:build`)", async () => {
  const assembly = await assembleAsBuilt(readCourse(CONTENT), CONTENT);
  assert.deepEqual(assembly.course, course);
  assert.equal(bundledModule(assembly), readFileSync(builtPaths(CONTENT).bundled, "utf8"));
});

test("rewording a note needs no new media, and a new tune does", async () => {
  const source = readCourse(CONTENT);
  const firstUnit = { ...source, units: source.units.slice(0, 1) };
  const [line] = firstUnit.units[0].lines;
  line.grammar = "Otra nota.";
  const reworded = await assembleAsBuilt(firstUnit, CONTENT);
  assert.equal(reworded.course.drafts[0].lines[0].grammar_note_es, "Otra nota.");
  line.tune = line.en.endsWith("?") ? "fall" : "rise";
  await assert.rejects(assembleAsBuilt(firstUnit, CONTENT), /has changed since the last build/);
});

test("every unit passes the publishing rule", () => {
  const units = course.drafts.map(unitOf).map(summaryOf);
  assert.deepEqual(
    course.drafts.flatMap((draft) => publishProblems(draft, { ...course, units })),
    [],
  );
});

test("a line's words are those of its text", () => {
  const texts = (list) => list.map(({ text }) => text).join(" ");
  assertEach(lines, (line) => texts(line.words) === texts(writtenWords(line.text_en)));
});

test("every word has a gloss, a clip, and phonetics whose symbols the app explains", () => {
  assertEach(words, (word) => word.gloss_es && word.audio_url && word.phonetic);
  assertEach(words, ({ phonetic }) => {
    const explained = explainPhonetic(phonetic)
      .map(({ symbol }) => symbol)
      .join("");
    return [...phonetic].every((letter) => letter === " " || explained.includes(letter));
  });
});

test("course:export prints the whole course as flat tables, with no system program", () => {
  const printed = execFileSync(process.execPath, ["--import", "tsx", "scripts/course/export.ts"], {
    cwd: ROOT,
    env: { ...process.env, PATH: "" },
    maxBuffer: Infinity,
  });
  const tables = JSON.parse(printed);
  const FIELDS = {
    stories: "id title order",
    characters: "id story_id name role_es photo_url voice_label",
    units:
      "id story_id level order title_en title_es setting is_free status dialogue_audio_url recap_es teaser_es",
    lines:
      "id unit_id order character_id text_en text_es grammar_note_es pronunciation_note_es coach_audio_url coach_video_url grammar_video_url chunks",
    words: "id line_id position text gloss_es phonetic",
    exercises: "id line_id type prompt choices answer audio_url",
  };
  assert.deepEqual(Object.keys(tables), Object.keys(FIELDS));
  for (const [name, fields] of Object.entries(FIELDS)) {
    assertEach(tables[name], (row) => fields.split(" ").every((field) => field in row));
    assert.equal(new Set(tables[name].map(({ id }) => id)).size, tables[name].length);
  }
  assert.deepEqual(tables.words, words);
});
