import { FORMAT_VERSION } from "@/data/basics";
import { catalogSchema, type Catalog } from "@/data/catalog";
import { Failure, failureKindOf } from "@/data/failure";
import { unitSchema, type Unit } from "@/data/unit";
import { isSameData } from "@/rules/merge";
import { PASS_MARK } from "@/rules/score";
import { saveOrWarn } from "@/state/device/thunks";
import { selectProgressByLine } from "@/state/learner/selectors";
import { settleUnit } from "@/state/learner/thunks";
import { accountTask, accountThunk } from "@/state/thunk";
import { courseFiles } from "@/storage/deviceStorage";

import { selectUnitToContinue } from "./resume";
import {
  selectCatalog,
  selectUnitAccess,
  selectUnitSummaries,
  selectUnitSummary,
} from "./selectors";
import {
  catalogFailed,
  catalogLoaded,
  catalogRequested,
  unitFailed,
  unitLoaded,
  unitRequested,
} from "./slice";

const NOTHING_PUBLISHED: Catalog = { v: FORMAT_VERSION, stories: [], characters: [], units: [] };

export const fetchCatalog = () =>
  accountThunk(async ({ dispatch, getState, remote, services }) => {
    dispatch(catalogRequested());
    try {
      const catalog = (await remote.read("catalog/course", catalogSchema)) ?? NOTHING_PUBLISHED;
      if (isSameData(catalog, selectCatalog(getState()))) return;
      await dispatch(saveOrWarn(courseFiles(services.files).catalog.write(catalog)));
      dispatch(catalogLoaded(catalog));
    } catch (error) {
      dispatch(catalogFailed(failureKindOf(error)));
      throw error;
    }
  });

const show = (unit: Unit) =>
  accountThunk(async ({ dispatch }) => {
    dispatch(unitLoaded(unit));
    await dispatch(settleUnit(unit));
    return unit;
  });

const fetchUnit = (id: string) =>
  accountThunk(({ dispatch, remote, services, unitRequests }) =>
    unitRequests(id, async () => {
      const unit = await remote.read(`units/${id}`, unitSchema);
      if (!unit) throw new Failure("not_found");
      await dispatch(saveOrWarn(courseFiles(services.files).unit(id).write(unit)));
      return dispatch(show(unit));
    }),
  );

const heldUnit = (id: string) =>
  accountThunk(async ({ dispatch, getState, services }) => {
    const shown = () => getState().course.units[id];
    const saved = shown() ?? (await courseFiles(services.files).unit(id).read());
    return shown() ?? (saved && dispatch(show(saved)));
  });

/** Puts the device's copy of a unit in the store, if it has one. */
export const recallUnit = (id: string) =>
  accountTask(async ({ dispatch }) => void (await dispatch(heldUnit(id))));

/** Masters lines that one device drilled and another exercised. */
export const settleMergedLines = () =>
  accountThunk(async ({ dispatch, getState }) => {
    const candidates = Object.values(selectProgressByLine(getState())).filter(
      ({ mastered, pron_best }) => !mastered && pron_best >= PASS_MARK,
    );
    for (const id of new Set(candidates.map((progress) => progress.unit_id))) {
      const unit = await dispatch(heldUnit(id));
      if (unit) await dispatch(settleUnit(unit));
    }
  });

/** The unit from the device if it is there, whatever its revision; else from the server. */
export const loadUnit = (id: string) =>
  accountThunk(async ({ dispatch }) => (await dispatch(heldUnit(id))) ?? dispatch(fetchUnit(id)));

/** The unit at the catalog's revision. An older copy is shown while that is fetched. */
export const loadCurrentUnit = (id: string) =>
  accountThunk(async ({ dispatch, getState }) => {
    const held = await dispatch(heldUnit(id));
    const revision = selectUnitSummary(getState(), id)?.revision ?? 0;
    return held && held.revision >= revision ? held : dispatch(fetchUnit(id));
  });

/** Loads a unit for its screens, which read the outcome from `selectUnitStatus`. */
export const openUnit = (id: string) =>
  accountTask(async ({ dispatch, wake }) => {
    dispatch(unitRequested(id));
    try {
      await dispatch(loadCurrentUnit(id));
      wake("ahead");
    } catch (error) {
      const failure = failureKindOf(error);
      dispatch(unitFailed({ id, failure }));
      // The unit was withdrawn or refunded since this device last asked.
      if (failure === "denied" || failure === "not_found") wake("refresh");
    }
  });

/** Has the present unit and the next on the device before the learner asks for them. */
export const fetchUnitsAhead = () =>
  accountThunk(async ({ dispatch, getState }) => {
    const present = selectUnitToContinue(getState());
    if (!present) return;
    const units = selectUnitSummaries(getState());
    const index = units.indexOf(present);
    for (const { id } of units.slice(index, index + 2)) {
      if (selectUnitAccess(getState(), id)?.kind !== "paywall") await dispatch(loadCurrentUnit(id));
    }
  });
