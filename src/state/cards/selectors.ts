import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import { deckOf, dueCards, facesOf } from "@/rules/cards";
import { dayAfter } from "@/rules/days";
import { selectUnitSummaries } from "@/state/course/selectors";
import { selectToday } from "@/state/device/slice";
import { selectHasLibrary, selectLevel, selectProgressByLine } from "@/state/learner/selectors";
import type { RootState } from "@/state/reducer";

const selectSchedules = (state: RootState) => state.learner.cards;

const facesOfLine = weakMapMemoize(facesOf);

const hasSameMembers = (a: unknown[], b: unknown[]) =>
  a.length === b.length && a.every((member, i) => member === b[i]);

/** In course order, with lines that are no longer published last. */
const selectMasteredLines = createSelector(
  [selectUnitSummaries, selectProgressByLine],
  (units, progress) => {
    const lineIds = new Set([...units.flatMap((unit) => unit.line_ids), ...Object.keys(progress)]);
    return [...lineIds].flatMap((id) => progress[id]?.cards ?? []);
  },
  // Most changes to progress master nothing, and need not rebuild a deck of thousands.
  { memoizeOptions: { resultEqualityCheck: hasSameMembers } },
);

/** Every card that the learner holds. */
export const selectDeck = createSelector([selectMasteredLines], (lines) =>
  deckOf(lines.flatMap((line) => facesOfLine(line))),
);

/** Today's queue. A rated card leaves it, so the first is always the one to show. */
export const selectDueCards = createSelector(
  [selectDeck, selectSchedules, selectLevel, selectToday, selectHasLibrary],
  (deck, schedules, level, today, hasSchedules) =>
    hasSchedules ? dueCards(deck, schedules, level, today) : [],
);

export const selectDueCount = (state: RootState) => selectDueCards(state).length;

export const selectDueTomorrowCount = createSelector(
  [selectDeck, selectSchedules, selectLevel, selectToday],
  (deck, schedules, level, today) => dueCards(deck, schedules, level, dayAfter(today, 1)).length,
);
