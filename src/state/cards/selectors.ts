import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import { deckOf, dueCards, facesOf } from "@/rules/cards";
import { selectUnitSummaries } from "@/state/course/selectors";
import { selectToday } from "@/state/device/slice";
import { selectHasLibrary, selectLevel, selectProgressByLine } from "@/state/learner/selectors";
import type { RootState } from "@/state/reducer";

const facesOfLine = weakMapMemoize(facesOf);

/** Every card that the learner holds, in course order. Those of unpublished lines come last. */
export const selectDeck = createSelector(
  [selectUnitSummaries, selectProgressByLine],
  (units, progress) => {
    const lineIds = new Set([...units.flatMap((unit) => unit.line_ids), ...Object.keys(progress)]);
    const lines = [...lineIds].flatMap((id) => progress[id]?.cards ?? []);
    return deckOf(lines.flatMap((line) => facesOfLine(line)));
  },
);

/** Today's queue. A rated card leaves it, so the first is always the one to show. */
export const selectDueCards = createSelector(
  [
    selectDeck,
    (state: RootState) => state.learner.cards,
    selectLevel,
    selectToday,
    selectHasLibrary,
  ],
  (deck, schedules, level, today, hasSchedules) =>
    hasSchedules ? dueCards(deck, schedules, level, today) : [],
);

export const selectDueCount = (state: RootState) => selectDueCards(state).length;
