import { FORMAT_VERSION, LEVELS } from "@/data/basics";
import type { UnitSummary } from "@/data/catalog";
import type { User } from "@/data/learner";
import type { Identity } from "@/data/local";

import { higherLevel, levelReached } from "./level";
import { streakFields } from "./streak";
import { union } from "./union";
import { reachedUnitIds } from "./unlocking";

export const newUser = ({ uid, email }: Identity, now: string): User => ({
  v: FORMAT_VERSION,
  id: uid,
  email,
  level: LEVELS[0],
  created_at: now,
  ...streakFields([]),
  placement: null,
  opened_unit_ids: [],
  introduced_unit_ids: [],
  completed_unit_ids: [],
});

export const withPracticeOn = (user: User, day: string): User =>
  user.active_days.includes(day) ? user : { ...user, ...streakFields([...user.active_days, day]) };

export const withUnitCompleted = (user: User, unitId: string): User => ({
  ...user,
  completed_unit_ids: union(user.completed_unit_ids, [unitId]),
});

/** Writes down the units and level reached, so that no later change to the course undoes them. */
export const withStanding = (user: User, units: UnitSummary[]): User => ({
  ...user,
  level: higherLevel(user.level, levelReached(units, user.completed_unit_ids)),
  opened_unit_ids: union(user.opened_unit_ids, reachedUnitIds(units, user)),
});
