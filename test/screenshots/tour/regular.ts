import { dayAfter, localDay } from "@/rules/days";
import { streakFields } from "@/rules/streak";

import { newAccount } from "../../support";
import { admin } from "../../support/emulators";

/** A learner on a streak of four days, some way into the second unit. */
export async function newRegular() {
  const account = await newAccount({ unitsPerformed: 1, linesMastered: 3 });
  const days = [-3, -2, -1, 0].map((offset) => dayAfter(localDay(new Date()), offset));
  await admin.db.doc(`users/${account.uid}`).update(streakFields(days));
  return account;
}
