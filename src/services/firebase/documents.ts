import {
  collection,
  doc,
  getDocs,
  runTransaction,
  type Firestore,
  type Transaction,
} from "firebase/firestore/lite";
import type { z } from "zod";

import { Failure } from "@/data/failure";

/** Enough to get past another window's save. The caller sees to longer troubles. */
const TRANSACTION_ATTEMPTS = 3;

/** A whole collection, without the documents that this release cannot read. */
export async function listDocuments<T>(firestore: Firestore, name: string, schema: z.ZodType<T>) {
  const { docs } = await getDocs(collection(firestore, name));
  return docs.flatMap((each) => {
    const parsed = schema.safeParse(each.data());
    return parsed.success ? [parsed.data] : [];
  });
}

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
    if (revised === null) transaction.delete(ref);
    else if (revised !== parsed.data) transaction.set(ref, revised);
    return revised;
  }

  return runTransaction(firestore, write, { maxAttempts: TRANSACTION_ATTEMPTS });
}
