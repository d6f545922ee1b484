import { useCallback, useEffect, useEffectEvent, useState } from "react";

import { CAPTION_PAUSE_MS, tidyTake } from "@/audio/conversation";
import type { Samples } from "@/audio/samples";
import type { Line } from "@/data/line";
import type { Recital } from "@/data/local";
import type { Unit } from "@/data/unit";
import { usePlayer } from "@/hooks/usePlayer";
import { useRecorder } from "@/hooks/useRecorder";
import { useTask } from "@/hooks/useTask";
import { resumeIndex } from "@/rules/turns";
import { useAppDispatch, useAppSelector, useServices } from "@/state/hooks";
import { keepTurn } from "@/state/performances/recital";
import { selectRecital } from "@/state/performances/selectors";

const NO_TURNS: Recital["turns"] = {};

/** Runs the scene: the other parts play by themselves, and the learner's turns wait. */
export function useRecital(unit: Unit, partId: string) {
  const dispatch = useAppDispatch();
  const { media } = useServices();
  const { play, stop } = usePlayer();
  const begun = useAppSelector((state) => selectRecital(state, unit.id));
  const turns = begun?.character_id === partId ? begun.turns : NO_TURNS;
  const [reached, setReached] = useState(() => resumeIndex(unit.lines, partId, Object.keys(turns)));
  const [retaking, setRetaking] = useState<number | null>(null);
  const [isInterrupted, setInterrupted] = useState(false);

  const index = retaking ?? reached;
  const line = unit.lines[index];
  const isMyTurn = line?.character_id === partId;
  const cue = isMyTurn || isInterrupted ? undefined : line;

  // Fetched at the start, so that a connection lost halfway cannot stop the scene.
  useEffect(() => {
    void Promise.allSettled(unit.lines.map((each) => media.keep(each.character_audio_url)));
  }, [media, unit]);

  const playCue = useEffectEvent(async (key: string) => {
    const outcome = await play({ key }, { onRetry: () => setInterrupted(false) });
    if (outcome === "finished") setReached(reached + 1);
    else setInterrupted(true);
  });
  useEffect(() => {
    if (!cue) return;
    const wait = cue.caption_es ? CAPTION_PAUSE_MS : 0;
    const timer = setTimeout(() => playCue(cue.character_audio_url), wait);
    return () => clearTimeout(timer);
  }, [cue]);

  function resume() {
    setRetaking(null);
    setInterrupted(false);
  }

  const keeping = useTask(async (take: Samples) => {
    if (!line || !isMyTurn) return;
    const turn = { unitId: unit.id, characterId: partId, lineId: line.id };
    await dispatch(keepTurn({ ...turn, samples: tidyTake(take) }));
    if (retaking === null) setReached(reached + 1);
    resume();
  });
  const recorder = useRecorder({ onTake: keeping.run });

  const cancelTake = recorder.cancel;
  const retake = useCallback(
    (said: Line) => {
      // A take that began on another line must not be kept for this one.
      cancelTake();
      stop();
      setRetaking(unit.lines.indexOf(said));
    },
    [cancelTake, stop, unit],
  );

  return {
    index,
    /** Undefined once the last line has been said. */
    line,
    turns,
    isMyTurn,
    isInterrupted,
    isRetaking: retaking !== null,
    isBusy: recorder.phase !== "idle" || keeping.isBusy,
    failure: keeping.failure,
    recorder,
    resume,
    retake,
  };
}

export type RecitalControls = ReturnType<typeof useRecital>;
