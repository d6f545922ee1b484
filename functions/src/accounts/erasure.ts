import { getAuth } from "firebase-admin/auth";
import { FieldValue, getFirestore } from "firebase-admin/firestore";

import { FORMAT_VERSION, mediaKeySchema } from "@/data/basics";
import type { MediaStore } from "@/services/mediaStore";

import { collection } from "../collections";
import { moveMaterial } from "../course/ownership";
import { releasePurchases } from "../stores/ledger";
import { nullIfNoAccount } from "./signIns";

export const hasTombstone = async (uid: string): Promise<boolean> =>
  (await collection("deletions").doc(uid).get()).exists;

export const hasSignIn = async (uid: string): Promise<boolean> =>
  (await getAuth().getUser(uid).catch(nullIfNoAccount)) !== null;

/** Shuts every device out. The tombstone comes first, so that the sweep finishes what fails. */
export async function closeAccount(uid: string): Promise<void> {
  await collection("deletions")
    .doc(uid)
    .set({ v: FORMAT_VERSION, closed_at: FieldValue.serverTimestamp() });
  await getAuth().deleteUser(uid).catch(nullIfNoAccount);
}

/** A key is made from its record's path, so nothing that a learner wrote can aim it elsewhere. */
async function removeMedia(uid: string, mediaStore: MediaStore) {
  const performances = await collection("users").doc(uid).collection("performances").select().get();
  for (const { ref } of performances.docs) {
    const key = mediaKeySchema.safeParse(`${ref.path}.wav`);
    if (key.success) await mediaStore.delete(key.data);
  }
}

/** Removes all that a closed account left, but its tombstone. Safe to repeat after any failure. */
export async function eraseData(uid: string, mediaStore?: MediaStore): Promise<void> {
  const user = collection("users").doc(uid);
  // First, or a refund notice could write the entitlement again.
  await releasePurchases(uid);
  await Promise.all([
    moveMaterial(uid, null),
    collection("entitlements").doc(uid).delete(),
    collection("usage").doc(uid).delete(),
    user.delete(),
  ]);
  // The records go last, since they are the only list of the media.
  if (mediaStore) await removeMedia(uid, mediaStore);
  await getFirestore().recursiveDelete(user);
}
