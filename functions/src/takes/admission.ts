import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { z } from "zod";

import { entitlementSchema } from "@/data/learner";
import { draftLineSchema } from "@/data/line";
import type { TakeRequest } from "@/data/scoring";
import { isEntitled } from "@/rules/entitlement";
import { writtenWords } from "@/rules/writtenWords";

import { refuseIfDeleted } from "../callers";
import { collection } from "../collections";
import { hasTakesLeft, type TakeCounts } from "./allowance";

/** What a draft and a published unit's extract have in common. */
const scriptSchema = z.object({
  is_free: z.boolean(),
  lines: z.array(draftLineSchema.pick({ id: true, text_en: true })),
});

const accessSchema = entitlementSchema.pick({ status: true }).extend({
  expires_at: z
    .custom<Timestamp>((value) => value instanceof Timestamp)
    .transform((time) => time.toDate().toISOString())
    .nullable(),
});

const countsSchema = z.record(z.string(), z.number()).default({});

/** The learner is waiting, so all of it comes in one round trip. */
async function readStanding(uid: string, take: TakeRequest) {
  const [tombstone, usage, entitlement, script] = await getFirestore().getAll(
    collection("deletions").doc(uid),
    collection("usage").doc(uid),
    collection("entitlements").doc(uid),
    collection(take.draft ? "drafts" : "extracts").doc(take.unit_id),
    { fieldMask: ["takes", "status", "expires_at", "is_free", "lines"] },
  );
  refuseIfDeleted(tombstone);
  return {
    counts: countsSchema.parse(usage?.get("takes")),
    access: accessSchema.safeParse(entitlement?.data()).data ?? null,
    script: scriptSchema.safeParse(script?.data()).data,
  };
}

/** Refuses a take that this account may not have scored, and otherwise gives its line's text. */
export async function admitTake(
  uid: string,
  take: TakeRequest,
  now: Date,
): Promise<{ text: string; counts: TakeCounts }> {
  const { counts, access, script } = await readStanding(uid, take);
  if (!hasTakesLeft(counts, now)) throw new HttpsError("resource-exhausted", "Too many takes.");
  if (!script) throw new HttpsError("not-found", "There is no such unit.");
  if (!take.draft && !script.is_free && !isEntitled(access, now)) {
    throw new HttpsError("permission-denied", "This unit needs full access.");
  }
  const text = script.lines.find((line) => line.id === take.line_id)?.text_en;
  if (text === undefined) throw new HttpsError("not-found", "There is no such line.");
  const wordCount = writtenWords(text).length;
  const { from, to } = take.range ?? { from: 0, to: wordCount };
  if (from >= to || to > wordCount) {
    throw new HttpsError("invalid-argument", "The line has no such words.");
  }
  return { text, counts };
}
