import type { DocumentSnapshot, Transaction } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { z } from "zod";

import { characterSchema, storySchema } from "@/data/catalog";
import type { PublishProblem } from "@/data/editing";
import type { Kind } from "@/data/material";
import { draftSchema, type Draft } from "@/data/unit";
import { publishProblems } from "@/rules/publishing";
import { charactersNamedBy, speakersOf, unitOf } from "@/rules/publishingUnit";

import { collection } from "../collections";
import {
  courseWith,
  courseWithout,
  fitsItsDocuments,
  inCourseTransaction,
  readCourse,
  removeUnit,
  writeCourse,
  writeUnit,
  type Cast,
} from "./publishedCourse";

const readAll = async (transaction: Transaction, kind: Kind, ids: string[]) =>
  ids.length === 0
    ? []
    : transaction.getAll(...[...new Set(ids)].map((id) => collection(kind).doc(id)));

/** Rules cannot check inside lists, so what an editor stored may be of any shape. */
function contentOf<Schema extends z.ZodType>(stored: DocumentSnapshot, schema: Schema) {
  const parsed = schema.safeParse(stored.data());
  if (parsed.success) return parsed.data;
  const reason = z.prettifyError(parsed.error);
  throw new HttpsError("failed-precondition", `${stored.ref.path} is malformed.\n${reason}`);
}

async function readOwnDraft(transaction: Transaction, unitId: string, editorId: string) {
  const draft = await transaction.get(collection("drafts").doc(unitId));
  if (!draft.exists) throw new HttpsError("not-found", "There is no such draft.");
  if (draft.get("owner_id") !== editorId) {
    throw new HttpsError("permission-denied", "Only its owner may publish or withdraw a unit.");
  }
  return draft;
}

async function readCast(transaction: Transaction, drafts: Draft[]): Promise<Cast> {
  const storyIds = drafts.map((draft) => draft.story_id);
  const characterIds = drafts.flatMap((draft) =>
    charactersNamedBy({ ...draft, character_ids: speakersOf(draft) }),
  );
  const [stories, characters] = await Promise.all([
    readAll(transaction, "stories", storyIds),
    readAll(transaction, "characters", characterIds),
  ]);
  return {
    stories: stories.flatMap((one) => (one.exists ? contentOf(one, storySchema) : [])),
    characters: characters.flatMap((one) => (one.exists ? contentOf(one, characterSchema) : [])),
  };
}

/**
 * Copies drafts to learners, with their stories and characters as they now stand.
 * If it refuses any, it publishes none. A transaction can read nothing more after this.
 */
export async function copyToLearners(
  transaction: Transaction,
  drafts: Draft[],
): Promise<{ unit_id: string; problems: PublishProblem[] }[]> {
  const cast = await readCast(transaction, drafts);
  const before = await readCourse(transaction);
  const units = [
    ...before.catalog.units.filter((unit) => !drafts.some((draft) => draft.id === unit.id)),
    ...drafts.map(({ id, lines }) => ({ id, line_ids: lines.map((line) => line.id) })),
  ];
  const refusals = drafts
    .map((draft) => ({ unit_id: draft.id, problems: publishProblems(draft, { ...cast, units }) }))
    .filter(({ problems }) => problems.length > 0);
  if (refusals.length > 0) return refusals;

  const copies = drafts.map(unitOf);
  const after = courseWith(before, copies, cast);
  if (!fitsItsDocuments(after)) {
    return drafts.map(({ id }) => ({ unit_id: id, problems: [{ code: "course_full" }] }));
  }
  for (const unit of copies) writeUnit(transaction, unit);
  writeCourse(transaction, after);
  return [];
}

export const publishDraft = (unitId: string, editorId: string): Promise<PublishProblem[]> =>
  inCourseTransaction(async (transaction) => {
    const draft = contentOf(await readOwnDraft(transaction, unitId, editorId), draftSchema);
    const [refusal] = await copyToLearners(transaction, [draft]);
    return refusal?.problems ?? [];
  });

/** Takes a unit away from learners. Their progress and the draft stay. */
export const withdrawUnit = (unitId: string, editorId: string): Promise<void> =>
  inCourseTransaction(async (transaction) => {
    await readOwnDraft(transaction, unitId, editorId);
    writeCourse(transaction, courseWithout(await readCourse(transaction), unitId));
    removeUnit(transaction, unitId);
  });
