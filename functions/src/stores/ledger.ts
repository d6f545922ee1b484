import { createHash } from "node:crypto";

import { getFirestore, type Transaction } from "firebase-admin/firestore";
import { z } from "zod";

import { FORMAT_VERSION, instantSchema, versionSchema } from "@/data/basics";
import type { Entitlement } from "@/data/learner";
import type { PurchaseVerdict } from "@/data/purchase";
import { accountTokenOf } from "@/rules/accountToken";

import { refuseIfDeleted } from "../callers";
import { collection } from "../collections";
import type { Purchase, Statement } from "./storeVerifier";

/** purchases/{id}: one store transaction, and the one account that it opens. */
const entrySchema = z.object({
  v: versionSchema,
  id: z.string(),
  status: z.enum(["active", "refunded"]),
  stated_at: instantSchema,
  user_id: z.string().nullable(),
  /** Its account was deleted, so the buyer may restore it to another. */
  released: z.boolean(),
});
type Entry = z.infer<typeof entrySchema>;

/** Hashed, as Google's id for a transaction is the receipt itself. */
const entryId = (store: string, transactionId: string) =>
  `${store}-${createHash("sha256").update(transactionId).digest("hex")}`;

/** Statements repeat and come out of order. The newest stands, and in a tie the refund. */
async function entryAfter(transaction: Transaction, store: string, statement: Statement) {
  const id = entryId(store, statement.transactionId);
  const news = { status: statement.status, stated_at: statement.statedAt.toISOString() };
  const stored = await transaction.get(collection("purchases").doc(id));
  const entry: Entry = stored.exists
    ? entrySchema.parse(stored.data())
    : { v: FORMAT_VERSION, id, user_id: null, released: false, ...news };
  const isNews =
    news.stated_at > entry.stated_at ||
    (news.stated_at === entry.stated_at && news.status === "refunded");
  return isNews ? { ...entry, ...news } : entry;
}

/** An account that bought twice stays open until both purchases are refunded. */
async function saveWithEntitlement(transaction: Transaction, entry: Entry) {
  const { user_id } = entry;
  if (user_id !== null) {
    const held = await transaction.get(collection("purchases").where("user_id", "==", user_id));
    const others = held.docs.filter(({ id }) => id !== entry.id);
    const entries = [entry, ...others.map((other) => entrySchema.parse(other.data()))];
    const { id, status } = entries.find((one) => one.status === "active") ?? entry;
    transaction.set(collection("entitlements").doc(user_id), {
      v: FORMAT_VERSION,
      user_id,
      status,
      payment_ref: id,
      expires_at: null,
    } satisfies Entitlement);
  }
  transaction.set(collection("purchases").doc(entry.id), entry);
}

function mayClaim(uid: string, entry: Entry, { accountToken }: Purchase): boolean {
  if (entry.user_id !== null) return entry.user_id === uid;
  return entry.released || accountToken === null || accountToken === accountTokenOf(uid);
}

/** Enters a verified receipt, and opens the account if the purchase is its own and stands. */
export const claimPurchase = (uid: string, store: string, purchase: Purchase) =>
  getFirestore().runTransaction(async (transaction): Promise<PurchaseVerdict> => {
    refuseIfDeleted(await transaction.get(collection("deletions").doc(uid)));
    const entry = await entryAfter(transaction, store, purchase);
    if (entry.status === "refunded") {
      await saveWithEntitlement(transaction, entry);
      return "refunded";
    }
    if (!mayClaim(uid, entry, purchase)) return "other_account";
    await saveWithEntitlement(transaction, { ...entry, user_id: uid, released: false });
    return "active";
  });

/** Enters a refund or its reversal, even for a purchase whose receipt has not come yet. */
export const recordNotice = (store: string, statement: Statement) =>
  getFirestore().runTransaction(async (transaction) =>
    saveWithEntitlement(transaction, await entryAfter(transaction, store, statement)),
  );

/** Forgets whose the purchases were and keeps their status. */
export async function releasePurchases(uid: string): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const held = await transaction.get(collection("purchases").where("user_id", "==", uid));
    for (const { ref } of held.docs) transaction.update(ref, { user_id: null, released: true });
  });
}
