import type { Preferences } from "@/data/local";
import type { AppThunk } from "@/state/thunk";
import { deviceTables } from "@/storage/deviceStorage";

import { preferencesChanged, saveEnded, selectIsStorageFull, selectPreferences } from "./slice";

/** For what the store already holds: if the device has no room, warn and let the learner go on. */
export const saveOrWarn =
  (saving: Promise<unknown>): AppThunk =>
  async (dispatch, getState) => {
    const hasFailed = await saving.then(
      () => false,
      () => true,
    );
    if (hasFailed !== selectIsStorageFull(getState())) dispatch(saveEnded({ hasFailed }));
  };

export const setPreferences =
  (changes: Partial<Preferences>): AppThunk =>
  async (dispatch, getState, { storage, session }) => {
    dispatch(preferencesChanged(changes));
    session.account?.wake("downloads");
    const current = selectPreferences(getState());
    await dispatch(saveOrWarn(deviceTables(storage).set("preferences", { current })));
  };
