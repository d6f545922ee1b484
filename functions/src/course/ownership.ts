import { getFirestore } from "firebase-admin/firestore";

import { KINDS } from "@/data/material";

import { collection } from "../collections";

/** Moves all of one owner's stories, characters and drafts, and counts them. Null is nobody. */
export async function moveMaterial(from: string | null, to: string | null): Promise<number> {
  const owned = await Promise.all(
    KINDS.map((kind) => collection(kind).where("owner_id", "==", from).select().get()),
  );
  const documents = owned.flatMap(({ docs }) => docs);
  const batch = getFirestore().batch();
  for (const { ref } of documents) batch.update(ref, { owner_id: to });
  await batch.commit();
  return documents.length;
}
