import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import type { UnitSummary } from "@/data/catalog";
import type { FailureKind } from "@/data/failure";
import { unitProgress, type UnitProgress } from "@/rules/mastery";
import { accessByUnit, type UnitAccess } from "@/rules/unlocking";
import {
  selectCompletedUnitIds,
  selectOpenedUnitIds,
  selectProgressByLine,
} from "@/state/learner/selectors";
import type { RootState } from "@/state/reducer";
import { selectIsEntitled, selectIsPreview } from "@/state/session/selectors";

const NO_UNITS: UnitSummary[] = [];

type LoadStatus = "ready" | "loading" | "offline" | "failed";

function statusAfter(failure: FailureKind | null | undefined): LoadStatus {
  if (!failure) return "loading";
  return failure === "offline" ? "offline" : "failed";
}

export const selectCatalog = (state: RootState) => state.course.catalog;

/** `syncNow` tries again. */
export const selectCatalogStatus = ({ course }: RootState): LoadStatus =>
  course.catalog ? "ready" : statusAfter(course.catalogFailure);

export const selectUnitSummaries = (state: RootState) => selectCatalog(state)?.units ?? NO_UNITS;

export const selectUnitSummary = (state: RootState, unitId: string) =>
  selectUnitSummaries(state).find((unit) => unit.id === unitId);

export const selectAccessByUnit = createSelector(
  [selectUnitSummaries, selectOpenedUnitIds, selectCompletedUnitIds, selectIsEntitled],
  (units, opened_unit_ids, completed_unit_ids, entitled) =>
    accessByUnit(units, { opened_unit_ids, completed_unit_ids }, entitled),
);

/** Undefined for a unit that is not in the course. */
export const selectUnitAccess = (state: RootState, unitId: string): UnitAccess | undefined =>
  selectAccessByUnit(state)[unitId];

/** The same counts give the same object, so one line's progress redraws only its own unit. */
const stableProgress = weakMapMemoize(unitProgress);

const selectProgressByUnit = createSelector(
  [selectUnitSummaries, selectProgressByLine, selectCompletedUnitIds, selectIsPreview],
  (units, progress, completed, isPreview): Record<string, UnitProgress> =>
    Object.fromEntries(
      units.map(({ id, line_ids }) => {
        const mastered = line_ids.filter((lineId) => progress[lineId]?.mastered);
        const counts = stableProgress(line_ids.length, mastered.length, completed.includes(id));
        // An editor may try Perform without learning the lines first.
        return [id, isPreview ? { ...counts, canPerform: true } : counts];
      }),
    ),
);

export const selectUnitProgress = (state: RootState, unitId: string) =>
  selectProgressByUnit(state)[unitId];

/** `gone` is a unit that is not, or no longer, published. */
export type UnitStatus = LoadStatus | "paywall" | "locked" | "gone";

export function selectUnitStatus(state: RootState, unitId: string): UnitStatus {
  const { catalog, catalogFailure, units, unitFailures } = state.course;
  if (!catalog) return statusAfter(catalogFailure);
  const access = selectUnitAccess(state, unitId);
  if (!access || unitFailures[unitId] === "not_found") return "gone";
  if (access.kind !== "open") return access.kind;
  return units[unitId] ? "ready" : statusAfter(unitFailures[unitId]);
}

export const selectUnit = (state: RootState, unitId: string) =>
  selectUnitStatus(state, unitId) === "ready" ? state.course.units[unitId] : undefined;
