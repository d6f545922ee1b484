import { createWorker } from "@/services/worker";
import { deviceTables } from "@/storage/deviceStorage";

import { deviceLoaded, rowsReloaded } from "./events";
import { UNHURRIED_MS } from "./sync/selectors";
import { accountTask, type AppThunk } from "./thunk";

const reloadAccount = () =>
  accountTask(async ({ dispatch, local, wake }) => {
    const rows = await local.tables.load();
    dispatch(rowsReloaded({ rows }));
    local.outbox.note(rows.outbox);
    // In case the other window closes before it has sent its changes.
    wake("outbox", UNHURRIED_MS);
  });

/** Takes in what a browser's other tabs save, so that this one never acts on an outdated row. */
export const followOtherWindows =
  (): AppThunk<void> =>
  (dispatch, _getState, { storage, windows, session }) => {
    const reload = createWorker(async () => {
      dispatch(deviceLoaded(await deviceTables(storage).load()));
      await session.turns.add(() => dispatch(reloadAccount()));
    });
    windows.watchSaves(reload.wake);
  };
