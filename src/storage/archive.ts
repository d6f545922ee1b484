import { z } from "zod";

import {
  cursorSchema,
  FOLLOWED_KINDS,
  learnerRecordSchema,
  recordKey,
  type Cursor,
  type FollowedKind,
  type LearnerRecord,
} from "@/data/records";
import { mergeRecord } from "@/rules/merge";
import { textHash } from "@/rules/textHash";
import type { FileArea } from "@/services/files/fileArea";
import type { Windows } from "@/services/windows/windows";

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
export function createArchive(files: FileArea, windows: Windows, folder: string) {
  const cursorFolder = `${folder}/cursors`;
  const cursorPath = (kind: FollowedKind) => `${cursorFolder}/${kind}.json`;
  /** This window's own: another may move the saved ones past records that this one has not seen. */
  const cursors = new Map<FollowedKind, Promise<Cursor | undefined>>();

  async function readShard(path: string): Promise<LearnerRecord[]> {
    const records = await readSaved(files, path, shardSchema);
    if (!records && (await files.exists(path))) {
      // Without its cursors, the next sync fetches everything again.
      cursors.clear();
      await files.remove(cursorFolder);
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

  async function readShelf(shelf: Shelf): Promise<LearnerRecord[]> {
    const shards = await files.list(`${folder}/${shelf}`);
    return (await Promise.all(shards.map(({ path }) => readShard(path)))).flat();
  }

  return {
    /** Gives the `launch` shelf. */
    open() {
      // Asked for first, so that they cannot be newer than the records.
      for (const kind of FOLLOWED_KINDS) {
        cursors.set(kind, readSaved(files, cursorPath(kind), cursorSchema));
      }
      return readShelf("launch");
    },

    readLibrary: () => readShelf("library"),

    async add(records: LearnerRecord[]): Promise<void> {
      const byShard: Record<string, LearnerRecord[]> = {};
      for (const [shelf, record] of records.flatMap(copiesOf)) {
        const path = `${folder}/${shelf}/${textHash(record.id) % SHELVES[shelf]}.json`;
        (byShard[path] ??= []).push(record);
      }
      for (const [path, additions] of Object.entries(byShard)) {
        await windows.inTurn(path, () => addToShard(path, additions));
      }
    },

    cursor: async (kind: FollowedKind) => cursors.get(kind),

    async moveCursor(kind: FollowedKind, from: Cursor | undefined, to: Cursor) {
      // A damaged file has turned up since `from` was read.
      if (from && !cursors.has(kind)) return;
      cursors.set(kind, Promise.resolve(to));
      await files.write(cursorPath(kind), encode(to));
    },
  };
}
