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
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type QueryDocumentSnapshot,
  type Transaction,
} from "firebase/firestore/lite";

import { Failure } from "@/data/failure";
import {
  cursorSchema,
  FOLLOWED_KINDS,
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

function storedRecord(kind: RecordKind, snapshot: DocumentSnapshot) {
  const stored = snapshot.exists() ? parse(kind, snapshot) : undefined;
  // It has a later release's format, which this one must not write over.
  if (stored?.error) throw new Failure("refused", stored.error);
  return stored?.data;
}

const isFollowed = ({ kind }: LearnerRecord) => FOLLOWED_KINDS.some((each) => each === kind);

/**
 * Merges on the way in, so a change that arrives twice is written once.
 *
 * `synced_at` is the time of the request, not of the commit, so a slow write could appear behind
 * a cursor that has moved on. Each write to a followed collection therefore reads and stamps the
 * User too: of two that overlap, Firestore fails one, which is sent again with a later time.
 */
export async function pushRecords(firestore: Firestore, uid: string, records: LearnerRecord[]) {
  const user = doc(firestore, "users", uid);
  const refs = records.map(({ kind, id }) => (kind === "users" ? user : doc(user, kind, id)));
  if (records.some(isFollowed) && !refs.includes(user)) refs.push(user);

  async function write(transaction: Transaction) {
    const snapshots = await Promise.all(refs.map((ref) => transaction.get(ref)));
    const hasUser = snapshots[refs.indexOf(user)]?.exists();
    const writes = new Map<DocumentReference, object>();
    const results = records.map((record, index) => {
      const stored = storedRecord(record.kind, snapshots[index]!);
      const merged = mergeRecord(stored?.data, record);
      if (isSameData(merged, stored)) return merged;
      writes.set(refs[index]!, merged.data);
      if (isFollowed(record) && hasUser && !writes.has(user)) writes.set(user, {});
      return merged;
    });
    for (const [ref, data] of writes) {
      // Merging leaves the server's own `role` in place.
      transaction.set(ref, { ...data, synced_at: serverTimestamp() }, { merge: true });
    }
    return results;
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
