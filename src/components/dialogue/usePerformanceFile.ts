import type { Performance } from "@/data/learner";
import { useLoaded } from "@/hooks/useLoaded";
import { selectIsOnline } from "@/state/device/slice";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { loadPerformanceFile } from "@/state/performances/thunks";

/** Where a performance's audio lies. Both fields are empty while another device's is fetched. */
export function usePerformanceFile(performance: Performance | undefined) {
  const dispatch = useAppDispatch();
  const canFetch = useAppSelector(selectIsOnline) && performance?.status === "uploaded";
  const load = async () => performance && dispatch(loadPerformanceFile(performance));
  const { value: path, failure } = useLoaded(load, performance?.id, canFetch);
  return { path, failure };
}
