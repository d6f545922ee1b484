import type { Identity } from "@/data/local";
import { readFailed } from "@/state/device/slice";
import { saveOrWarn } from "@/state/device/thunks";
import { accountClosed, accountOpened } from "@/state/events";
import { startJobs } from "@/state/sync/jobs";
import type { AppThunk } from "@/state/thunk";
import { courseFiles, deviceTables } from "@/storage/deviceStorage";

import { createAccount } from "./account";

const open =
  (identity: Identity): AppThunk =>
  async (dispatch, _getState, services) => {
    const account = createAccount(services, identity);
    const device = deviceTables(services.storage);
    const [rows, records, catalog = null] = await Promise.all([
      account.local.tables.load(),
      account.local.archive.open(),
      courseFiles(services.files).catalog.read(),
      dispatch(saveOrWarn(device.set("accounts", { [identity.uid]: true }))),
      dispatch(saveOrWarn(device.set("session", { current: identity }))),
    ]);
    services.session.account = account;
    dispatch(accountOpened({ identity, rows, records, catalog }));
    account.local.outbox.note(rows.outbox);
    dispatch(startJobs(account));
  };

const close =
  (): AppThunk =>
  async (dispatch, _getState, { session, storage }) => {
    const { account } = session;
    session.account = null;
    dispatch(accountClosed());
    if (!account) return;
    account.workers.forEach((worker) => worker.stop());
    await deviceTables(storage).remove("session", "current");
    await account.local.close();
  };

/** Makes this the open account, or leaves none open. Switches happen one after another. */
export const switchAccount =
  (identity: Identity | null): AppThunk =>
  (dispatch, _getState, { session }) =>
    session.turns.add(async () => {
      if (identity && identity.uid === session.account?.uid) return;
      if (session.account || !identity) await dispatch(close());
      if (identity) await dispatch(open(identity)).catch(() => dispatch(readFailed()));
    });
