import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";

import { unitOf } from "@/rules/publishingUnit";

import {
  courseWith,
  inCourseTransaction,
  readCourse,
  writeCourse,
  writeUnit,
} from "../../functions/src/course/publishedCourse";
import { aDraft, aLine } from "../support/drafts";
import { newEditor, newId, publish, read, removeTestMaterial, saveDraft } from "./support";

const UNITS = 160;
const LINES = 10;

/** Each line brings two words of its own. */
function unitNumber(n) {
  const id = newId();
  const lines = Array.from({ length: LINES }, (_, i) =>
    aLine(`${id}-${i}`, i % 2 ? "ana" : "ben", `The noun${n}x${i} can verb${n}x${i}.`),
  );
  return unitOf(aDraft(id, { lines, order: 1000 + n, recap_es: "Un resumen. ".repeat(40) }));
}

const addToCourse = (units) =>
  inCourseTransaction(async (transaction) => {
    const course = await readCourse(transaction);
    writeCourse(transaction, courseWith(course, units, { stories: [], characters: [] }));
    for (const unit of units) writeUnit(transaction, unit);
  });

describe(`a course of ${UNITS} units`, () => {
  let editor;
  before(async () => {
    editor = await newEditor();
    const units = Array.from({ length: UNITS }, (_, n) => unitNumber(n));
    // In halves, as the emulator takes 4 MiB at a time.
    await addToCourse(units.slice(0, UNITS / 2));
    await addToCourse(units.slice(UNITS / 2));
  });
  after(removeTestMaterial);

  test("takes one more, in its place", async () => {
    const { id } = await publish(editor, await saveDraft(editor, { order: 999 }));
    assert.equal((await read(editor, "catalog/course")).units.at(-UNITS - 1).id, id);
    const { entries } = await read(editor, "catalog/dictionary");
    assert.equal(entries.filter(({ text }) => /\dx\d/.test(text)).length, UNITS * LINES * 2);
  });

  test("says so when a unit would overflow the catalog", async () => {
    const { id } = await saveDraft(editor, { recap_es: "x".repeat(900_000) });
    assert.deepEqual(await editor.call("publishUnit", { unit_id: id }), {
      problems: [{ code: "course_full" }],
    });
  });
});
