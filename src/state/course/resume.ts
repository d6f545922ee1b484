import { createSelector } from "@reduxjs/toolkit";

import type { Place } from "@/data/local";
import { selectCompletedUnitIds, selectProgressByLine } from "@/state/learner/selectors";
import type { RootState } from "@/state/reducer";
import { selectLinesAwaitingScore } from "@/state/takes/selectors";

import { selectAccessByUnit, selectUnitSummaries, selectUnitSummary } from "./selectors";

/**
 * The unit for «Continuar»: the first open one not yet performed, else the first that waits
 * behind the paywall. Undefined once the whole course is performed.
 */
export const selectUnitToContinue = createSelector(
  [selectUnitSummaries, selectAccessByUnit, selectCompletedUnitIds],
  (units, access, completed) => {
    const left = units.filter((unit) => !completed.includes(unit.id));
    return left.find((unit) => access[unit.id]?.kind === "open") ?? left[0];
  },
);

/** Where to go on in a unit. Null when every line is mastered and only Perform is left. */
export const selectResumePlace = createSelector(
  [
    selectUnitSummary,
    (state: RootState, unitId: string) => state.learner.places[unitId],
    selectProgressByLine,
    selectLinesAwaitingScore,
  ],
  (unit, saved, progress, awaiting): Place | null => {
    const left = unit?.line_ids.filter((id) => !progress[id]?.mastered) ?? [];
    if (saved && left.includes(saved.line_id)) return saved;
    const line_id = left.find((id) => !awaiting.includes(id)) ?? left[0];
    return line_id ? { line_id, stage: "lesson", step: 0 } : null;
  },
);
