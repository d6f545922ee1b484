import { getAuth, type UserRecord } from "firebase-admin/auth";
import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";

import type { Role } from "@/data/editing";
import { newUser } from "@/rules/learner";

import { collection } from "../collections";
import { nullIfNoAccount } from "./signIns";

export async function accountWithEmail(email: string): Promise<UserRecord> {
  const account = await getAuth().getUserByEmail(email).catch(nullIfNoAccount);
  if (!account) throw new HttpsError("not-found", `No account has the email ${email}.`);
  return account;
}

const firstRecordOf = ({ uid, email = "", metadata }: UserRecord) =>
  newUser({ uid, email }, new Date(metadata.creationTime).toISOString());

/** The claim comes first, so that an app that sees the new role finds it in a refreshed token. */
export async function assignRole(account: UserRecord, role: Role): Promise<void> {
  await getAuth().setCustomUserClaims(account.uid, { ...account.customClaims, role });
  const user = collection("users").doc(account.uid);
  await getFirestore().runTransaction(async (transaction) => {
    const base = (await transaction.get(user)).exists ? {} : firstRecordOf(account);
    const change = { ...base, role, synced_at: FieldValue.serverTimestamp() };
    transaction.set(user, change, { merge: true });
  });
}
