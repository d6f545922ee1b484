import { useLoaded } from "@/hooks/useLoaded";
import { useTask } from "@/hooks/useTask";
import { selectUnitSummaries } from "@/state/course/selectors";
import { selectIsDownloaded } from "@/state/downloads/selectors";
import { freeSpace, measureSpace, removeDownloads } from "@/state/downloads/thunks";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import type { RootState } from "@/state/reducer";

const selectDownloadedCount = (state: RootState) =>
  selectUnitSummaries(state).filter(({ id }) => selectIsDownloaded(state, id)).length;

/** The bytes in use, measured again whenever a download ends or has been removed. */
export function useSpace() {
  const dispatch = useAppDispatch();
  const downloadedCount = useAppSelector(selectDownloadedCount);
  const { run, isBusy, failure } = useTask((unitId?: string) =>
    dispatch(unitId ? removeDownloads([unitId]) : freeSpace()),
  );
  const measure = async () => (isBusy ? undefined : dispatch(measureSpace()));
  const measured = useLoaded(measure, isBusy, downloadedCount);

  return {
    space: measured.value,
    failure: failure ?? measured.failure,
    isFreeing: isBusy,
    /** Frees one unit's space, or without an id all that can be fetched again. */
    free: run,
  };
}
