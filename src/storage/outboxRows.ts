import { recordKey, type LearnerRecord } from "@/data/records";

type Table = {
  set(table: "outbox", rows: Record<string, LearnerRecord>): Promise<void>;
  remove(table: "outbox", ...ids: string[]): Promise<void>;
};

/**
 * The saved outbox. Each save makes a new row and none is ever rewritten, so a window that removes
 * only rows that it has read cannot lose another window's change to the same record.
 */
export function createOutboxRows(tables: Table, newId: () => string) {
  /** The record key of each row that this window has read or written, by the row's id. */
  const known = new Map<string, string>();

  function note(rows: Record<string, LearnerRecord>) {
    for (const [id, record] of Object.entries(rows)) known.set(id, recordKey(record));
  }

  function rowIdsOf(records: LearnerRecord[]) {
    const keys = new Set(records.map(recordKey));
    return [...known].flatMap(([id, key]) => (keys.has(key) ? id : []));
  }

  async function removeRows(ids: string[]) {
    for (const id of ids) known.delete(id);
    await tables.remove("outbox", ...ids);
  }

  return {
    /** For rows whose records the store has just taken in. */
    note,

    /** Each record must hold all that its earlier rows did. */
    async save(records: LearnerRecord[]) {
      const earlier = rowIdsOf(records);
      const rows = Object.fromEntries(records.map((record) => [newId(), record]));
      note(rows);
      await tables.set("outbox", rows);
      await removeRows(earlier);
    },

    remove: (records: LearnerRecord[]) => removeRows(rowIdsOf(records)),
  };
}
