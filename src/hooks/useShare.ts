import type { Performance } from "@/data/learner";
import { shareWav } from "@/services/sharing";
import { useAppDispatch } from "@/state/hooks";
import { prepareShare } from "@/state/performances/sharing";

import { useTask } from "./useTask";

export function useShare(performance: Performance) {
  const dispatch = useAppDispatch();
  return useTask(async () => shareWav(await dispatch(prepareShare(performance))));
}
