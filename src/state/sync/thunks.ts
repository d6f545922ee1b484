import type { AppThunk } from "@/state/thunk";

import { refusalsCleared } from "./slice";

/** Fetches what is new and sends all that is waiting, refused changes too, without delay. */
export const syncNow =
  (): AppThunk<void> =>
  (dispatch, _getState, { session }) => {
    dispatch(refusalsCleared());
    session.account?.workers.forEach((worker) => worker.restart());
  };

/** Sends what was held back for more to join it. For when the learner has left off. */
export const sendOutbox =
  (): AppThunk<void> =>
  (_dispatch, _getState, { session }) =>
    session.account?.wake("outbox");
