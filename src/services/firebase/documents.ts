import {
  collection,
  doc,
  getCount,
  getDocs,
  query,
  serverTimestamp,
  Timestamp,
  where,
  type Firestore,
  type Transaction,
} from "firebase/firestore/lite";
import type { z } from "zod";

import type { Cursor } from "@/data/records";

import { checked } from "./errors";
import { inTransaction } from "./transaction";

/** Leaves out the documents that this release cannot read. */
export async function listDocuments<T>(
  firestore: Firestore,
  name: string,
  schema: z.ZodType<T>,
  since: Cursor | undefined,
) {
  const from = new Timestamp(since?.seconds ?? 0, since?.nanoseconds ?? 0);
  const all = collection(firestore, name);
  const { docs } = await getDocs(since ? query(all, where("synced_at", ">", from)) : all);
  const times = docs.map((each): Timestamp => each.get("synced_at") ?? from);
  return {
    records: docs.flatMap((each) => schema.safeParse(each.data()).data ?? []),
    cursor: times.reduce((latest, time) => (time > latest ? time : latest), from),
  };
}

export const countDocuments = async (firestore: Firestore, name: string) =>
  (await getCount(collection(firestore, name))).data().count;

/** Replaces a document with what `change` makes of its latest version. Null is no document. */
export function reviseDocument<T extends object>(
  firestore: Firestore,
  path: string,
  schema: z.ZodType<T>,
  change: (stored: T | null) => T | null,
): Promise<T | null> {
  const ref = doc(firestore, path);

  async function write(transaction: Transaction) {
    const snapshot = await transaction.get(ref);
    // Refuses a later release's format, which this one must not write over.
    const stored = checked(schema.nullable(), snapshot.data() ?? null);
    const revised = change(stored);
    if (revised === null) {
      transaction.delete(ref);
    } else if (revised !== stored) {
      transaction.set(ref, { ...revised, synced_at: serverTimestamp() });
    }
    return revised;
  }

  return inTransaction(firestore, write);
}
