import { getFirestore, type DocumentSnapshot } from "firebase-admin/firestore";
import { HttpsError, type CallableRequest } from "firebase-functions/https";
import { z } from "zod";

import { collection } from "./collections";

export type Call = CallableRequest<unknown>;

export function dataOf<Schema extends z.ZodType>(call: Call, schema: Schema): z.output<Schema> {
  const parsed = schema.safeParse(call.data);
  if (!parsed.success) throw new HttpsError("invalid-argument", z.prettifyError(parsed.error));
  return parsed.data;
}

export function signInOf(call: Call) {
  if (!call.auth) throw new HttpsError("unauthenticated", "Sign in first.");
  return call.auth;
}

/** A deleted account's token stays valid for up to an hour. */
export function refuseIfDeleted(tombstone: DocumentSnapshot | undefined): void {
  if (tombstone?.exists) throw new HttpsError("unauthenticated", "This account was deleted.");
}

/** Gives the editor's uid. A revoked claim lingers in the token, so the stored role overrules it. */
export async function requireEditor(call: Call): Promise<string> {
  const { uid, token } = signInOf(call);
  const [tombstone, user] = await getFirestore().getAll(
    collection("deletions").doc(uid),
    collection("users").doc(uid),
    { fieldMask: ["role"] },
  );
  refuseIfDeleted(tombstone);
  if (token.role !== "editor" || user?.get("role") === "learner") {
    throw new HttpsError("permission-denied", "Only an editor may do this.");
  }
  return uid;
}
