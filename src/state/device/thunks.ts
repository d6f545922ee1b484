import { failureKindOf } from "@/data/failure";
import type { Preferences } from "@/data/local";
import type { AppThunk } from "@/state/thunk";
import { deviceTables } from "@/storage/deviceStorage";

import { preferencesChanged, saveEnded, selectIsStorageFull, selectPreferences } from "./slice";

/**
 * For what the store already holds: if the device has no room, warn and let the learner go on.
 * Tells whether it was saved.
 */
export const saveOrWarn =
  (saving: Promise<unknown>): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const failure = await saving.then(() => null, failureKindOf);
    const hasFailed = failure !== null && failure !== "signed_out";
    if (hasFailed !== selectIsStorageFull(getState())) dispatch(saveEnded({ hasFailed }));
    return failure === null;
  };

export const setPreferences =
  (changes: Partial<Preferences>): AppThunk =>
  async (dispatch, getState, { storage, session }) => {
    dispatch(preferencesChanged(changes));
    session.account?.wake("downloads");
    const current = selectPreferences(getState());
    await dispatch(saveOrWarn(deviceTables(storage).set("preferences", { current })));
  };
