import { localDay } from "@/rules/days";
import { deviceTables } from "@/storage/deviceStorage";

import { clockTicked, connectionChanged, readFailed, selectIsOnline } from "./device/slice";
import { deviceLoaded } from "./events";
import { followOtherWindows } from "./otherWindows";
import { forgetDeletedAccounts } from "./session/deletion";
import { switchAccount } from "./session/switchAccount";
import { sendOutbox, syncNow } from "./sync/thunks";
import type { AppThunk } from "./thunk";

const readClock = () => clockTicked({ now: new Date().toISOString(), today: localDay(new Date()) });

const watchSurroundings = (): AppThunk<void> => (dispatch, getState, services) => {
  const { surroundings, session } = services;
  surroundings.watchMinutes(() => dispatch(readClock()));
  surroundings.watchConnection((connection) => {
    const wasOnline = selectIsOnline(getState());
    dispatch(connectionChanged(connection));
    if (wasOnline) session.account?.wake("downloads");
    else dispatch(syncNow());
  });
  surroundings.watchForeground((isInForeground) => {
    dispatch(readClock());
    dispatch(isInForeground ? syncNow() : sendOutbox());
  });
};

/** Opens the last account from the device alone, and only then listens to Firebase Auth. */
export const startApp = (): AppThunk => async (dispatch, _getState, services) => {
  dispatch(readClock());
  dispatch(watchSurroundings());
  dispatch(followOtherWindows());
  const rows = await deviceTables(services.storage)
    .load()
    .catch(() => null);
  if (!rows) return void dispatch(readFailed());
  dispatch(deviceLoaded(rows));
  if (rows.session.current) await dispatch(switchAccount(rows.session.current));
  services.backend.accounts.watch(async (identity) => {
    await dispatch(switchAccount(identity));
    await dispatch(forgetDeletedAccounts());
  });
};
