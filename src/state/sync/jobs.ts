import { Failure } from "@/data/failure";
import { createWorker } from "@/services/worker";
import { selectCatalog } from "@/state/course/selectors";
import { fetchCatalog, fetchUnitsAhead, settleMergedLines } from "@/state/course/thunks";
import { selectIsOnline } from "@/state/device/slice";
import { keepIncludedUnits, runDownloads } from "@/state/downloads/job";
import { selectHasLibrary, selectUser } from "@/state/learner/selectors";
import { libraryLoaded } from "@/state/learner/slice";
import { settleStanding } from "@/state/learner/thunks";
import { syncPerformanceMedia } from "@/state/performances/uploads";
import { verifySavedReceipts } from "@/state/purchases/thunks";
import type { Account, JobName } from "@/state/session/account";
import { scorePendingTakes } from "@/state/takes/pending";
import { discardOldTakes } from "@/state/takes/scoring";
import { accountThunk, type AppThunk } from "@/state/thunk";

import { drainOutbox } from "./outbox";
import { pullAccount, pullEcho } from "./pull";
import { syncNow } from "./thunks";

type Job = () => AppThunk;

const whenOnline =
  (...steps: Job[]): Job =>
  () =>
    accountThunk(async ({ dispatch, getState }) => {
      if (!selectIsOnline(getState())) return;
      for (const step of steps) await dispatch(step());
    });

/** Draws the consequences of what another device, or a newer course, has brought. */
const settleNews = () =>
  accountThunk(async ({ dispatch, wake }) => {
    await dispatch(settleStanding());
    await dispatch(settleMergedLines());
    for (const job of ["uploads", "ahead", "downloads"] as const) wake(job);
  });

const loadLibrary = () =>
  accountThunk(async ({ dispatch, local, wake }) => {
    dispatch(libraryLoaded(await local.archive.readLibrary()));
    wake("uploads");
    await dispatch(discardOldTakes());
  });

const refresh = () =>
  accountThunk(async ({ dispatch, getState, services: { backend }, uid }) => {
    if (!selectHasLibrary(getState())) await dispatch(loadLibrary());
    // A device with nothing to show tries even offline, so that its screen can say what is wrong.
    const canShowCourse = selectUser(getState()) && selectCatalog(getState());
    if (canShowCourse && !selectIsOnline(getState())) return;
    try {
      await Promise.all([dispatch(fetchCatalog()), dispatch(pullAccount())]);
    } catch (error) {
      const isShutOut = error instanceof Failure && !error.isTemporary;
      // Deleted on another device. Signing out leads to the wipe.
      if (isShutOut && !(await backend.accountExists(uid))) await backend.accounts.signOut(uid);
      throw error;
    }
    await dispatch(settleNews());
  });

/** Each job runs and backs off alone, so a slow upload never holds up progress. */
const JOBS: [JobName, Job][] = [
  ["refresh", refresh],
  ["outbox", whenOnline(drainOutbox)],
  ["echo", whenOnline(pullEcho, settleNews)],
  ["scores", whenOnline(scorePendingTakes)],
  ["receipts", whenOnline(verifySavedReceipts)],
  ["ahead", whenOnline(fetchUnitsAhead, keepIncludedUnits)],
  ["downloads", runDownloads],
  ["uploads", syncPerformanceMedia],
];

export const startJobs =
  ({ workers }: Account): AppThunk<void> =>
  (dispatch) => {
    for (const [name, job] of JOBS) {
      const worker = createWorker(() => dispatch(job()));
      workers.set(name, worker);
    }
    dispatch(syncNow());
  };
