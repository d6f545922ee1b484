import { createSelector } from "@reduxjs/toolkit";

import { PASS_MARK } from "@/rules/score";
import { selectProgressByLine } from "@/state/learner/selectors";
import type { RootState } from "@/state/reducer";

/** Ids of the lines with a full-line take whose score is pending. */
export const selectLinesAwaitingScore = createSelector(
  [(state: RootState) => state.takes.pending],
  (pending) => Object.values(pending).flatMap((take) => (take.range ? [] : take.line_id)),
);

export const selectIsAwaitingScore = (state: RootState, lineId: string) =>
  selectLinesAwaitingScore(state).includes(lineId);

/** The best full-line take made on this device, by line id. */
export const selectBestTakes = (state: RootState) => state.takes.best;

/**
 * Scores that came after the learner had moved on. `passed` leaves exercises to do; `failed`
 * means that the line must be said again.
 */
export const selectLateScores = createSelector(
  [(state: RootState) => state.takes.late, selectProgressByLine],
  (late, progress) =>
    Object.values(late).map((result) => {
      const { mastered = false, pron_best = 0 } = progress[result.line_id] ?? {};
      const unmastered = pron_best >= PASS_MARK ? "passed" : "failed";
      return { ...result, outcome: mastered ? "mastered" : unmastered } as const;
    }),
);

export const selectTakePathsInUse = createSelector(
  [(state: RootState) => state.takes],
  ({ sent, pending, best, latest }) =>
    new Set([
      ...Object.values(sent),
      ...Object.values(pending).map((take) => take.audio_path),
      ...Object.values(best).map((take) => take.path),
      ...Object.values(latest),
    ]),
);
