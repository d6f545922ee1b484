import { FieldValue, getFirestore } from "firebase-admin/firestore";

import { KINDS } from "@/data/material";

import { collection } from "../collections";

/** The update that hands a record over. An open editor finds what changed by `synced_at`. */
export const ownedBy = (owner_id: string | null) => ({
  owner_id,
  synced_at: FieldValue.serverTimestamp(),
});

/** Moves all of one owner's stories, characters and drafts, and counts them. Null is nobody. */
export async function moveMaterial(from: string | null, to: string | null): Promise<number> {
  const owned = await Promise.all(
    KINDS.map((kind) => collection(kind).where("owner_id", "==", from).select().get()),
  );
  const documents = owned.flatMap(({ docs }) => docs);
  const batch = getFirestore().batch();
  for (const { ref } of documents) batch.update(ref, ownedBy(to));
  await batch.commit();
  return documents.length;
}
