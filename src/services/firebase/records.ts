import {
  collection,
  doc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  type DocumentSnapshot,
  type Firestore,
  type QueryDocumentSnapshot,
  type Transaction,
} from "firebase/firestore/lite";

import { Failure } from "@/data/failure";
import {
  cursorSchema,
  learnerRecordSchema,
  type Cursor,
  type FollowedKind,
  type LearnerRecord,
  type RecordKind,
} from "@/data/records";
import { isSameData, mergeRecord } from "@/rules/merge";
import type { ChangePage } from "@/services/backend";

import { request } from "./errors";

const PAGE_SIZE = 300;

/** Enough to get past another device's write. The outbox sees to longer troubles. */
const TRANSACTION_ATTEMPTS = 3;

const parse = (kind: RecordKind, snapshot: DocumentSnapshot) =>
  learnerRecordSchema.safeParse({ kind, id: snapshot.id, data: snapshot.data() });

/** Merges on the way in, so a change that arrives twice is written once. */
export async function pushRecords(firestore: Firestore, uid: string, records: LearnerRecord[]) {
  const user = doc(firestore, "users", uid);

  async function mergeWithStored(transaction: Transaction, record: LearnerRecord) {
    const ref = record.kind === "users" ? user : doc(user, record.kind, record.id);
    const snapshot = await transaction.get(ref);
    const stored = snapshot.exists() ? parse(record.kind, snapshot) : undefined;
    // It has a later release's format, which this one must not write over.
    if (stored?.error) throw new Failure("refused", stored.error);
    const merged = mergeRecord(stored?.data.data, record);
    return { ref, merged, isNews: !isSameData(merged, stored?.data) };
  }

  async function write(transaction: Transaction) {
    const results = await Promise.all(records.map((each) => mergeWithStored(transaction, each)));
    for (const { ref, merged } of results.filter(({ isNews }) => isNews)) {
      // Merging leaves the server's own `role` in place.
      transaction.set(ref, { ...merged.data, synced_at: serverTimestamp() }, { merge: true });
    }
    return results.map(({ merged }) => merged);
  }

  return runTransaction(firestore, write, { maxAttempts: TRANSACTION_ATTEMPTS });
}

export async function fetchChanges(
  firestore: Firestore,
  uid: string,
  kind: FollowedKind,
  since: Cursor = { seconds: 0, nanoseconds: 0 },
): Promise<ChangePage> {
  const all = query(collection(firestore, "users", uid, kind), orderBy("synced_at"));
  const found: QueryDocumentSnapshot[] = [];
  for (let hasMore = true; hasMore;) {
    const from = found.at(-1) ?? new Timestamp(since.seconds, since.nanoseconds);
    const page = await request(() => getDocs(query(all, startAfter(from), limit(PAGE_SIZE))));
    found.push(...page.docs);
    hasMore = page.size === PAGE_SIZE;
  }
  return {
    records: found.flatMap((snapshot) => parse(kind, snapshot).data ?? []),
    cursor: cursorSchema.optional().parse(found.at(-1)?.get("synced_at")),
  };
}
