import { useEffect, useEffectEvent, useState } from "react";

import { failureKindOf, type FailureKind } from "@/data/failure";
import type { Performance } from "@/data/learner";
import { selectIsOnline } from "@/state/device/slice";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { loadPerformanceFile } from "@/state/performances/thunks";

/** Where a performance's audio lies. Both fields are empty while another device's is fetched. */
export function usePerformanceFile(performance: Performance | undefined) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [file, setFile] = useState<{ id?: string; path?: string; failure?: FailureKind }>({});
  const id = performance?.id;

  const load = useEffectEvent(() => {
    if (!performance) return;
    dispatch(loadPerformanceFile(performance)).then(
      (path) => setFile({ id, path }),
      (error) => setFile({ id, failure: failureKindOf(error) }),
    );
  });
  useEffect(() => load(), [id, isOnline, performance?.status]);

  return file.id === id ? file : {};
}
