import {
  collection,
  doc,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from "firebase/firestore/lite";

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

import { checked } from "./errors";
import { inTransaction } from "./transaction";

/** Each page costs a round trip, and must arrive within a request's deadline on a poor network. */
const PAGE_SIZES = { progress: 500, cards: 2_000, performances: 500 };

const asRecord = (kind: RecordKind, snapshot: DocumentSnapshot) => ({
  kind,
  id: snapshot.id,
  data: snapshot.data(),
});

/** Refuses a later release's format, which this one must not write over. */
const storedRecord = (kind: RecordKind, snapshot: DocumentSnapshot) =>
  snapshot.exists() ? checked(learnerRecordSchema, asRecord(kind, snapshot)) : undefined;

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

  return inTransaction(firestore, write);
}

export async function fetchChanges(
  firestore: Firestore,
  uid: string,
  kind: FollowedKind,
  since: Cursor = { seconds: 0, nanoseconds: 0 },
): Promise<ChangePage> {
  const start = [new Timestamp(since.seconds, since.nanoseconds), ...(since.id ? [since.id] : [])];
  const { docs } = await getDocs(
    query(
      collection(firestore, "users", uid, kind),
      orderBy("synced_at"),
      orderBy(documentId()),
      startAfter(...start),
      limit(PAGE_SIZES[kind]),
    ),
  );
  const last = docs.at(-1);
  return {
    records: docs.flatMap((each) => learnerRecordSchema.safeParse(asRecord(kind, each)).data ?? []),
    cursor: last && { ...cursorSchema.parse(last.get("synced_at")), id: last.id },
    hasMore: docs.length === PAGE_SIZES[kind],
  };
}
