import {
  collection,
  doc,
  getCount,
  getDocs,
  query,
  runTransaction,
  serverTimestamp,
  Timestamp,
  where,
  type Firestore,
  type Transaction,
} from "firebase/firestore/lite";
import type { z } from "zod";

import { Failure } from "@/data/failure";
import type { Cursor } from "@/data/records";

/** Enough to get past another window's save. The caller sees to longer troubles. */
const TRANSACTION_ATTEMPTS = 3;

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
    const parsed = schema.nullable().safeParse(snapshot.data() ?? null);
    // It has a later release's format, which this one must not write over.
    if (!parsed.success) throw new Failure("refused", parsed.error);
    const revised = change(parsed.data);
    if (revised === null) {
      transaction.delete(ref);
    } else if (revised !== parsed.data) {
      transaction.set(ref, { ...revised, synced_at: serverTimestamp() });
    }
    return revised;
  }

  return runTransaction(firestore, write, { maxAttempts: TRANSACTION_ATTEMPTS });
}
