import { createSelector } from "@reduxjs/toolkit";

import { dueCards } from "@/rules/cards";
import { dayAfter } from "@/rules/days";
import { selectToday } from "@/state/device/slice";
import { selectLevel } from "@/state/learner/selectors";
import type { RootState } from "@/state/reducer";

import { selectDeck } from "./selectors";

export const selectDueTomorrowCount = createSelector(
  [selectDeck, (state: RootState) => state.learner.cards, selectLevel, selectToday],
  (deck, schedules, level, today) => dueCards(deck, schedules, level, dayAfter(today, 1)).length,
);
