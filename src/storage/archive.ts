import PQueue from "p-queue";
import { z } from "zod";

import {
  cursorSchema,
  learnerRecordSchema,
  recordKey,
  type Cursor,
  type FollowedKind,
  type LearnerRecord,
} from "@/data/records";
import { mergeRecord } from "@/rules/merge";
import { textHash } from "@/rules/textHash";
import type { FileArea } from "@/services/files/fileArea";

import { encode, readSaved } from "./format";

/**
 * How many files each shelf is spread over. The map needs only `launch`; `library` holds the
 * bulk (card faces, schedules and performances) and is read once the map is up.
 */
const SHELVES = { launch: 8, library: 32 };
type Shelf = keyof typeof SHELVES;

/** Compiled, as a launch checks thousands of records. */
const shardSchema = z.compile(z.array(learnerRecordSchema));

function copiesOf(record: LearnerRecord): [Shelf, LearnerRecord][] {
  if (record.kind === "attempts") return [];
  if (record.kind === "users") return [["launch", record]];
  if (record.kind !== "progress") return [["library", record]];
  if (!record.data.cards) return [["launch", record]];
  return [
    ["library", record],
    ["launch", { ...record, data: { ...record.data, cards: null } }],
  ];
}

/** The device's copy of what the server holds for one account. Unsent work is in the outbox. */
export function createArchive(files: FileArea, folder: string) {
  const oneAtATime = new PQueue({ concurrency: 1 });
  const cursors = `${folder}/cursors`;

  async function readShard(path: string): Promise<LearnerRecord[]> {
    const records = await readSaved(files, path, shardSchema);
    if (!records && (await files.exists(path))) {
      // Without its cursors, the next sync fetches everything again.
      await files.remove(cursors);
      await files.remove(path);
    }
    return records ?? [];
  }

  async function addToShard(path: string, records: LearnerRecord[]) {
    const held = new Map((await readShard(path)).map((record) => [recordKey(record), record]));
    for (const record of records) {
      const key = recordKey(record);
      held.set(key, mergeRecord(held.get(key)?.data, record));
    }
    await files.write(path, encode([...held.values()]));
  }

  return {
    async load(shelf: Shelf): Promise<LearnerRecord[]> {
      const shards = await files.list(`${folder}/${shelf}`);
      return (await Promise.all(shards.map(({ path }) => readShard(path)))).flat();
    },

    async add(records: LearnerRecord[]): Promise<void> {
      const byShard: Record<string, LearnerRecord[]> = {};
      for (const [shelf, record] of records.flatMap(copiesOf)) {
        const path = `${folder}/${shelf}/${textHash(record.id) % SHELVES[shelf]}.json`;
        (byShard[path] ??= []).push(record);
      }
      for (const [path, additions] of Object.entries(byShard)) {
        await oneAtATime.add(() => addToShard(path, additions));
      }
    },

    cursor: (kind: FollowedKind) => readSaved(files, `${cursors}/${kind}.json`, cursorSchema),

    saveCursor: (kind: FollowedKind, cursor: Cursor) =>
      files.write(`${cursors}/${kind}.json`, encode(cursor)),
  };
}
