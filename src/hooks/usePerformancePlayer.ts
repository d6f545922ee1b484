import { useState } from "react";

import type { Performance } from "@/data/learner";
import { useAppDispatch } from "@/state/hooks";
import { loadPerformanceFile } from "@/state/performances/thunks";

import { usePlayer } from "./usePlayer";
import { useTask } from "./useTask";

/** Another device's performance is fetched only at a tap, so that showing it costs no data. */
export function usePerformancePlayer(performance: Performance) {
  const dispatch = useAppDispatch();
  const player = usePlayer();
  const [path, setPath] = useState("");
  const { run, isBusy, failure } = useTask(async () => {
    const loaded = await dispatch(loadPerformanceFile(performance));
    setPath(loaded);
    void player.play({ path: loaded });
  });
  const sound = { path };
  const isPlaying = player.isPlaying(sound);
  return { sound, isPlaying, isBusy, failure, toggle: isPlaying ? player.stop : run };
}
