import type { QueryDocumentSnapshot, Timestamp } from "firebase-admin/firestore";
import { onSchedule } from "firebase-functions/scheduler";

import type { MediaStore } from "@/services/mediaStore";

import { closeAccount, eraseData, hasSignIn } from "./accounts/erasure";
import { collection } from "./collections";

/** A tombstone must outlive the account's last token, which lasts an hour. */
const TOMBSTONE_LIFE_MS = 2 * 60 * 60_000;

async function finishDeletion(tombstone: QueryDocumentSnapshot, mediaStore?: MediaStore) {
  const uid = tombstone.id;
  const closedAt: Timestamp = tombstone.get("closed_at");
  const wasStillOpen = await hasSignIn(uid);
  if (wasStillOpen) await closeAccount(uid);
  await eraseData(uid, mediaStore);
  if (!wasStillOpen && Date.now() - closedAt.toMillis() > TOMBSTONE_LIFE_MS) {
    await tombstone.ref.delete();
  }
}

/** Finishes interrupted deletions. One that keeps failing holds up no other. */
export const createSweepDeletions = (mediaStore?: MediaStore) =>
  onSchedule({ schedule: "every 6 hours", timeoutSeconds: 1800 }, async () => {
    const failures: unknown[] = [];
    for (const tombstone of (await collection("deletions").orderBy("closed_at").get()).docs) {
      await finishDeletion(tombstone, mediaStore).catch((error) => failures.push(error));
    }
    if (failures.length > 0) throw new AggregateError(failures, "Some deletions are unfinished.");
  });
