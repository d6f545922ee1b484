import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import type { DocumentData } from "firebase-admin/firestore";
import PQueue from "p-queue";

import { mediaKeySchema } from "@/data/basics";
import type { DraftContent } from "@/rules/publishingUnit";
import type { MediaStore } from "@/services/mediaStore";

import {
  courseWith,
  inCourseTransaction,
  readCourse,
  writeCourse,
  type Cast,
} from "../../functions/src/course/publishedCourse";
import { copyToLearners } from "../../functions/src/course/publishing";
import { builtCourseSchema } from "../course/builtCourse";
import { compareWithStored, writeShipped } from "./shippedMaterial";

/** Keeps a transaction well under Firestore's 10 MiB, and the emulator's 4. */
const DRAFTS_AT_ONCE = 8;
const UPLOADS_AT_ONCE = 8;

/** Document paths: those written, and those left as an editor changed them. */
type Outcome = { written: string[]; kept: string[] };

const ownerOf = (stored: DocumentData | undefined, editorId: string): string | null =>
  stored ? stored.owner_id : editorId;

/** A file is named by a hash, so a key that the store already has is up to date. */
async function uploadMedia(folder: string, mediaStore: MediaStore) {
  const uploads = (await readdir(folder)).map((name) => async () => {
    const key = mediaKeySchema.safeParse(`course/${name}`).data;
    // A file manager's own files, such as .DS_Store, have no key.
    if (key) await mediaStore.get(key).catch(() => mediaStore.put(path.join(folder, name), key));
  });
  await new PQueue({ concurrency: UPLOADS_AT_ONCE }).addAll(uploads);
}

const bringInCast = (kind: keyof Cast, cast: Cast, editorId: string) =>
  inCourseTransaction(async (transaction): Promise<Outcome> => {
    const { toWrite, kept } = await compareWithStored<{ id: string }>(
      transaction,
      kind,
      cast[kind],
    );
    if (toWrite.length === 0) return { written: [], kept };

    const records = toWrite.map(({ record, stored }) => ({
      ...record,
      owner_id: ownerOf(stored, editorId),
    }));
    const changes = { stories: [], characters: [], [kind]: records };
    writeCourse(transaction, courseWith(await readCourse(transaction), [], changes));
    return { written: writeShipped(transaction, kind, records), kept };
  });

const bringInDrafts = (shipped: DraftContent[], editorId: string) =>
  inCourseTransaction(async (transaction): Promise<Outcome> => {
    const { toWrite, kept } = await compareWithStored(transaction, "drafts", shipped);
    if (toWrite.length === 0) return { written: [], kept };

    const drafts = toWrite.map(({ record, stored }) => ({
      ...record,
      owner_id: ownerOf(stored, editorId),
      revision: Math.max(record.revision, (stored?.revision ?? 0) + 1),
    }));
    // A unit that an editor withdrew stays withdrawn.
    const { catalog } = await readCourse(transaction);
    const toPublish = drafts.filter(
      ({ id }, index) => !toWrite[index]?.stored || catalog.units.some((unit) => unit.id === id),
    );
    const refusals = await copyToLearners(transaction, toPublish);
    const reasons = refusals.flatMap(({ unit_id, problems }) =>
      problems.map(
        ({ code, line_id, exercise_id }) => `${exercise_id ?? line_id ?? unit_id}: ${code}`,
      ),
    );
    if (reasons.length > 0)
      throw new Error(`The course cannot be published.\n${reasons.join("\n")}`);
    return { written: writeShipped(transaction, "drafts", drafts), kept };
  });

/**
 * Publishes a built course to the default admin app's project. New material becomes the editor's.
 * A later run brings in what changed in the files, except where an editor has changed it too.
 */
export async function publishCourse(options: {
  /** An absolute path, normally that of content/built. */
  builtFolder: string;
  editorId: string;
  mediaStore?: MediaStore;
}): Promise<Outcome> {
  const { builtFolder, editorId, mediaStore } = options;
  const json = await readFile(path.join(builtFolder, "course.json"), "utf8");
  const { drafts, ...cast } = builtCourseSchema.parse(JSON.parse(json));
  if (mediaStore) await uploadMedia(path.join(builtFolder, "media"), mediaStore);

  const outcomes = [
    await bringInCast("stories", cast, editorId),
    await bringInCast("characters", cast, editorId),
  ];
  for (let from = 0; from < drafts.length; from += DRAFTS_AT_ONCE) {
    outcomes.push(await bringInDrafts(drafts.slice(from, from + DRAFTS_AT_ONCE), editorId));
  }
  return {
    written: outcomes.flatMap(({ written }) => written),
    kept: outcomes.flatMap(({ kept }) => kept),
  };
}
