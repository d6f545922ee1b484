import { getAuth } from "firebase-admin/auth";
import { FieldValue, getFirestore } from "firebase-admin/firestore";

import { FORMAT_VERSION, idSchema } from "@/data/basics";
import { performanceKeyOf } from "@/rules/performanceKey";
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
    .set({ v: FORMAT_VERSION, closed_at: FieldValue.serverTimestamp() }, { merge: true });
  await getAuth().deleteUser(uid).catch(nullIfNoAccount);
}

/**
 * Copies the account's performance ids to its tombstone, and gives all that are there. They outlive
 * the records so that the sweep can remove an upload that was still on its way.
 */
async function notePerformances(uid: string): Promise<string[]> {
  const tombstone = collection("deletions").doc(uid);
  const { docs } = await collection("users").doc(uid).collection("performances").select().get();
  if (docs.length > 0) {
    await tombstone.update({ performance_ids: FieldValue.arrayUnion(...docs.map(({ id }) => id)) });
  }
  return idSchema.array().parse((await tombstone.get()).get("performance_ids") ?? []);
}

/** Removes all that a closed account left, but its tombstone. Safe to repeat after any failure. */
export async function eraseData(uid: string, mediaStore?: MediaStore): Promise<void> {
  // The purchases go first, or a refund notice could write the entitlement again.
  const [performanceIds] = await Promise.all([notePerformances(uid), releasePurchases(uid)]);
  await Promise.all([
    moveMaterial(uid, null),
    collection("entitlements").doc(uid).delete(),
    collection("usage").doc(uid).delete(),
    getFirestore().recursiveDelete(collection("users").doc(uid)),
  ]);
  // A key is made here, not read from a record, so nothing that a learner wrote can aim it.
  for (const id of performanceIds) await mediaStore?.delete(performanceKeyOf(uid, id));
}
