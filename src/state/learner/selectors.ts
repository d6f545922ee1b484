import { createSelector } from "@reduxjs/toolkit";

import { LEVELS } from "@/data/basics";
import { currentStreak, weekOf } from "@/rules/streak";
import { selectToday } from "@/state/device/slice";
import type { RootState } from "@/state/reducer";

const NONE: string[] = [];

/** Undefined until the session is `ready`. */
export const selectUser = ({ session, learner }: RootState) =>
  session.identity ? learner.users[session.identity.uid] : undefined;

export const selectPlacement = (state: RootState) => selectUser(state)?.placement ?? null;

export const selectLevel = (state: RootState) => selectUser(state)?.level ?? LEVELS[0];

export const selectOpenedUnitIds = (state: RootState) => selectUser(state)?.opened_unit_ids ?? NONE;

export const selectCompletedUnitIds = (state: RootState) =>
  selectUser(state)?.completed_unit_ids ?? NONE;

export const selectIsUnitIntroduced = (state: RootState, unitId: string) =>
  selectUser(state)?.introduced_unit_ids.includes(unitId) ?? false;

export const selectProgressByLine = (state: RootState) => state.learner.progress;

/** Undefined for a line with nothing passed yet. */
export const selectLineProgress = (state: RootState, lineId: string) =>
  state.learner.progress[lineId];

/** False for the moment after a launch in which cards and performances are still being read. */
export const selectHasLibrary = (state: RootState) => state.learner.hasLibrary;

export const selectStreak = createSelector([selectUser, selectToday], (user, today) =>
  user ? currentStreak(user, today) : 0,
);

export const selectWeek = createSelector([selectUser, selectToday], (user, today) =>
  weekOf(user?.active_days ?? NONE, today),
);
