import { useState } from "react";

import type { Performance } from "@/data/learner";
import { usePlayer } from "@/hooks/usePlayer";
import { useTask } from "@/hooks/useTask";
import { useAppDispatch } from "@/state/hooks";
import { loadPerformanceFile } from "@/state/performances/thunks";

/** Another device's performance is fetched only at a tap, so that opening a list costs no data. */
export function usePerformancePlayer(performance: Performance) {
  const dispatch = useAppDispatch();
  const player = usePlayer();
  const [path, setPath] = useState<string>();
  const { run, isBusy, failure } = useTask(async () => {
    const loaded = await dispatch(loadPerformanceFile(performance));
    setPath(loaded);
    void player.play({ path: loaded });
  });
  const isPlaying = path !== undefined && player.isPlaying({ path });
  return { isPlaying, isBusy, failure, toggle: isPlaying ? player.stop : run };
}
