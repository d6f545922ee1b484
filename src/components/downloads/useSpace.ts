import { useEffect, useState } from "react";

import { failureKindOf, type FailureKind } from "@/data/failure";
import { useTask } from "@/hooks/useTask";
import { selectUnitSummaries } from "@/state/course/selectors";
import { selectIsDownloaded } from "@/state/downloads/selectors";
import { freeSpace, measureSpace, removeDownloads } from "@/state/downloads/thunks";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import type { RootState } from "@/state/reducer";

type Measurement = { space?: { downloads: number; recordings: number }; failure?: FailureKind };

const selectDownloadedCount = (state: RootState) =>
  selectUnitSummaries(state).filter(({ id }) => selectIsDownloaded(state, id)).length;

/** The bytes in use, measured again whenever a download ends or has been removed. */
export function useSpace() {
  const dispatch = useAppDispatch();
  const downloadedCount = useAppSelector(selectDownloadedCount);
  const [measured, setMeasured] = useState<Measurement>({});
  const { run, isBusy, failure } = useTask((unitId?: string) =>
    dispatch(unitId ? removeDownloads([unitId]) : freeSpace()),
  );

  useEffect(() => {
    if (isBusy) return;
    let isCurrent = true;
    dispatch(measureSpace()).then(
      (space) => isCurrent && setMeasured({ space }),
      (error) => isCurrent && setMeasured({ failure: failureKindOf(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, downloadedCount, isBusy]);

  return {
    space: measured.space,
    failure: failure ?? measured.failure,
    isFreeing: isBusy,
    /** Frees one unit's space, or without an id all that can be fetched again. */
    free: run,
  };
}
