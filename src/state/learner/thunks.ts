import type { Placement, User } from "@/data/learner";
import type { Line } from "@/data/line";
import type { Place } from "@/data/local";
import type { Unit } from "@/data/unit";
import { instantAfter } from "@/rules/days";
import { withStanding } from "@/rules/learner";
import { withExercisesPassed } from "@/rules/mastery";
import { union } from "@/rules/union";
import { selectUnitSummaries } from "@/state/course/selectors";
import { saveOrWarn } from "@/state/device/thunks";
import { commit } from "@/state/sync/outbox";
import { accountTask, type AppThunk } from "@/state/thunk";

import { practiceChange, progressChange, userChange } from "./changes";
import { placeReached } from "./slice";

// The store changes before each of these returns; its promise tells when the device has saved.

const updateUser =
  (update: (user: User) => User): AppThunk =>
  (dispatch, getState) =>
    dispatch(commit(userChange(getState(), update)));

export const choosePlacement = (placement: Placement) =>
  updateUser((user) => ({
    ...user,
    placement,
    placed_at: instantAfter(user.placed_at, new Date()),
  }));

export const markUnitIntroduced = (unitId: string) =>
  updateUser((user) => ({
    ...user,
    introduced_unit_ids: union(user.introduced_unit_ids, [unitId]),
  }));

export const settleStanding = (): AppThunk => (dispatch, getState) =>
  dispatch(updateUser((user) => withStanding(user, selectUnitSummaries(getState()))));

export const passExercise =
  (passed: { unit: Unit; line: Line; exerciseId: string }): AppThunk =>
  (dispatch, getState) =>
    dispatch(
      commit([
        ...progressChange(getState(), passed, (p) => withExercisesPassed(p, [passed.exerciseId])),
        ...practiceChange(getState()),
      ]),
    );

/** Masters lines whose parts were passed on different devices, or that an edit made shorter. */
export const settleUnit =
  (unit: Unit): AppThunk =>
  (dispatch, getState) =>
    dispatch(
      commit(unit.lines.flatMap((line) => progressChange(getState(), { unit, line }, (p) => p))),
    );

export const savePlace = (unitId: string, place: Place) =>
  accountTask(async ({ dispatch, local }) => {
    dispatch(placeReached({ unitId, place }));
    await dispatch(saveOrWarn(local.tables.set("places", { [unitId]: place })));
  });
