import { FieldValue } from "firebase-admin/firestore";

import { collection } from "../collections";

/** A keen learner makes about 15 takes a minute. The rest is room for a queue made offline. */
const LIMITS = [
  { period: "minute", ms: 60_000, takes: 120 },
  { period: "day", ms: 86_400_000, takes: 10_000 },
];

/** `takes` in usage/{uid}: a count for each period, under a name such as `day_20827`. */
export type TakeCounts = Record<string, number>;

const periodsAt = (now: Date) =>
  LIMITS.map(({ period, ms, takes }) => ({
    name: `${period}_${Math.floor(now.getTime() / ms)}`,
    limit: takes,
  }));

export const hasTakesLeft = (counts: TakeCounts, now: Date): boolean =>
  periodsAt(now).every(({ name, limit }) => (counts[name] ?? 0) < limit);

/** An increment needs no transaction, so takes that arrive together are all counted at once. */
export async function countTake(uid: string, counts: TakeCounts, now: Date): Promise<void> {
  const takes = Object.fromEntries([
    ...Object.keys(counts).map((name) => [name, FieldValue.delete()]),
    ...periodsAt(now).map(({ name }) => [name, FieldValue.increment(1)]),
  ]);
  await collection("usage").doc(uid).set({ takes }, { merge: true });
}
