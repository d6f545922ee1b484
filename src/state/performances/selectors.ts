import { createSelector } from "@reduxjs/toolkit";

import type { Performance } from "@/data/learner";
import type { RootState } from "@/state/reducer";

/** Newest first. */
export const selectPerformances = createSelector(
  [
    (state: RootState) => state.learner.performances,
    (state: RootState) => state.performances.uploading,
  ],
  (performances, uploading) =>
    Object.values(performances)
      .filter(({ deleted }) => !deleted)
      .map((each): Performance => (uploading[each.id] ? { ...each, status: "uploading" } : each))
      .sort((a, b) => Date.parse(b.created_at) - Date.parse(a.created_at)),
);

export const selectPerformance = (state: RootState, id: string) =>
  selectPerformances(state).find((performance) => performance.id === id);

/** The unit's Perform in progress. One that a kill left behind after it was saved is over. */
export function selectRecital({ performances, learner }: RootState, unitId: string) {
  const recital = performances.recitals[unitId];
  return recital && !learner.performances[recital.id] ? recital : undefined;
}
