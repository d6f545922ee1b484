import { createSelector } from "@reduxjs/toolkit";

import { knowledgeOf } from "@/rules/cast";
import { selectCompletedUnitIds, selectUser } from "@/state/learner/selectors";
import type { RootState } from "@/state/reducer";

import { selectUnitSummaries } from "./selectors";

/** The units whose characters the learner has been introduced to. */
export const selectSeenUnits = createSelector(
  [
    selectUnitSummaries,
    (state: RootState) => selectUser(state)?.introduced_unit_ids,
    selectCompletedUnitIds,
  ],
  (units, introduced, completed) =>
    units.filter(({ id }) => introduced?.includes(id) || completed.includes(id)),
);

export const selectMetCharacterIds = createSelector(
  [selectSeenUnits],
  (units) => new Set(units.flatMap((unit) => unit.character_ids)),
);

export const selectKnowledge = createSelector(
  [(_: RootState, characterId: string) => characterId, selectUnitSummaries, selectCompletedUnitIds],
  knowledgeOf,
);

/** The stories whose every unit is performed. */
export const selectFinishedStoryIds = createSelector(
  [selectUnitSummaries, selectCompletedUnitIds],
  (units, completed) => {
    const finished = new Set(units.map((unit) => unit.story_id));
    for (const unit of units) if (!completed.includes(unit.id)) finished.delete(unit.story_id);
    return finished;
  },
);
