import { createWorker } from "@/services/worker";
import { fetchCatalog, fetchUnitsAhead } from "@/state/course/thunks";
import { selectHasLibrary } from "@/state/learner/selectors";
import { libraryLoaded } from "@/state/learner/slice";
import { settleStanding, settleUnit } from "@/state/learner/thunks";
import { syncPerformanceMedia } from "@/state/performances/uploads";
import type { Account, JobName } from "@/state/session/account";
import { scorePendingTakes } from "@/state/takes/pending";
import { accountThunk, type AppThunk } from "@/state/thunk";

import { drainOutbox } from "./outbox";
import { pullAccount, pullEcho } from "./pull";
import { syncNow } from "./thunks";

/** Draws the consequences of what another device, or a newer course, has brought. */
const settleNews = () =>
  accountThunk(async ({ dispatch, getState, wake }) => {
    await dispatch(settleStanding());
    for (const unit of Object.values(getState().course.units)) await dispatch(settleUnit(unit));
    wake("uploads");
    wake("downloads");
  });

const refresh = () =>
  accountThunk(async ({ dispatch, getState, local, wake }) => {
    if (!selectHasLibrary(getState())) {
      dispatch(libraryLoaded(await local.archive.load("library")));
      wake("uploads");
    }
    await Promise.all([dispatch(fetchCatalog()), dispatch(pullAccount())]);
    await dispatch(settleNews());
  });

const echo = () =>
  accountThunk(async ({ dispatch }) => {
    await dispatch(pullEcho());
    await dispatch(settleNews());
  });

/** Each job runs and backs off alone, so a slow upload never holds up progress. */
const JOBS: [JobName, () => AppThunk][] = [
  ["refresh", refresh],
  ["outbox", drainOutbox],
  ["echo", echo],
  ["scores", scorePendingTakes],
  ["uploads", syncPerformanceMedia],
  ["downloads", fetchUnitsAhead],
];

export const startJobs =
  ({ workers }: Account): AppThunk<void> =>
  (dispatch) => {
    for (const [name, job] of JOBS) {
      workers.set(
        name,
        createWorker(() => dispatch(job())),
      );
    }
    dispatch(syncNow());
  };
