import type { LineProgress, User } from "@/data/learner";
import type { Line } from "@/data/line";
import type { LearnerRecord } from "@/data/records";
import type { Unit } from "@/data/unit";
import { localDay } from "@/rules/days";
import { withPracticeOn } from "@/rules/learner";
import { emptyProgress, settleMastery } from "@/rules/mastery";
import { isSameData } from "@/rules/merge";
import type { RootState } from "@/state/reducer";

import { selectLineProgress, selectUser } from "./selectors";

// Each gives the records to commit: none if the update changes nothing.

export function userChange(state: RootState, update: (user: User) => User): LearnerRecord[] {
  const user = selectUser(state);
  const data = user && update(user);
  return !data || isSameData(data, user) ? [] : [{ kind: "users", id: data.id, data }];
}

/** Counts today towards the streak. */
export const practiceChange = (state: RootState) =>
  userChange(state, (user) => withPracticeOn(user, localDay(new Date())));

export function progressChange(
  state: RootState,
  { unit, line }: { unit: Unit; line: Line },
  update: (progress: LineProgress) => LineProgress,
): LearnerRecord[] {
  const user = selectUser(state);
  if (!user) return [];
  const updated_at = new Date().toISOString();
  const before = selectLineProgress(state, line.id) ?? emptyProgress(user.id, line, updated_at);
  const after = settleMastery(update(before), line, unit.level);
  if (isSameData(after, before)) return [];
  return [{ kind: "progress", id: line.id, data: { ...after, updated_at } }];
}
