import { randomUUID } from "node:crypto";

import { getAuth } from "firebase-admin/auth";
import { FieldValue, getFirestore } from "firebase-admin/firestore";

import type { LineProgress, Placement, User } from "@/data/learner";
import type { Identity } from "@/data/local";
import type { Unit } from "@/data/unit";
import { newUser, withStanding } from "@/rules/learner";
import { emptyProgress, settleMastery, withExercisesPassed, withScore } from "@/rules/mastery";
import { summaryOf } from "@/rules/publishingUnit";

import { assignRole } from "../../functions/src/accounts/roles";
import { collection } from "../../functions/src/collections";
import { claimPurchase } from "../../functions/src/stores/ledger";
import { shippedUnits } from "./shippedUnits";

export interface Login {
  email: string;
  password: string;
}

/** Where a seeded account stands. With nothing set, it has only chosen «Desde cero». */
export interface AccountState {
  placement?: Placement | null;
  /** From the start of the course, each with all its lines mastered. */
  unitsPerformed?: number | "all";
  /** Of the next unit. Even 0 means that its characters have been introduced. */
  linesMastered?: number | "all";
  entitled?: boolean;
  editor?: boolean;
}

const SEEDED_SCORE = 90;

const first = <T>(items: T[], count: number | "all" = 0) =>
  count === "all" ? items : items.slice(0, count);

const masteredLinesOf = (unit: Unit, uid: string, now: string): LineProgress[] =>
  unit.lines.map((line) => {
    const drilled = withScore(emptyProgress(uid, line, now), SEEDED_SCORE);
    const exerciseIds = line.exercises.map((exercise) => exercise.id);
    return settleMastery(withExercisesPassed(drilled, exerciseIds), line, unit.level);
  });

function recordsOf(identity: Identity, state: AccountState, units: Unit[]) {
  const { placement = "from_zero", unitsPerformed, linesMastered } = state;
  const now = new Date().toISOString();
  const performed = first(units, unitsPerformed);
  const next = units[performed.length];
  const studied =
    next && linesMastered !== undefined
      ? [...performed, { ...next, lines: first(next.lines, linesMastered) }]
      : performed;

  const user: User = {
    ...newUser(identity, now),
    ...(placement && { placement, placed_at: now }),
    introduced_unit_ids: studied.map((unit) => unit.id),
    completed_unit_ids: performed.map((unit) => unit.id),
  };
  return {
    user: withStanding(user, units.map(summaryOf)),
    progress: studied.flatMap((unit) => masteredLinesOf(unit, identity.uid, now)),
  };
}

async function writeRecords({ user, progress }: ReturnType<typeof recordsOf>) {
  const synced = { synced_at: FieldValue.serverTimestamp() };
  const userDocument = collection("users").doc(user.id);
  const batch = getFirestore()
    .batch()
    .set(userDocument, { ...user, ...synced });
  for (const line of progress) {
    batch.set(userDocument.collection("progress").doc(line.line_id), { ...line, ...synced });
  }
  await batch.commit();
}

const entitle = (uid: string) =>
  claimPurchase(uid, "test", {
    transactionId: randomUUID(),
    accountToken: null,
    status: "active",
    statedAt: new Date(),
  });

/** Gives the account's uid. One that exists already is left as it stands. */
export async function seedAccount(
  { email, password }: Login,
  state: AccountState,
  units: Unit[] = shippedUnits,
): Promise<string> {
  const [existing] = (await getAuth().getUsers([{ email }])).users;
  if (existing) return existing.uid;

  const account = await getAuth().createUser({ email, password });
  await writeRecords(recordsOf({ uid: account.uid, email }, state, units));
  if (state.entitled) await entitle(account.uid);
  if (state.editor) await assignRole(account, "editor");
  return account.uid;
}
