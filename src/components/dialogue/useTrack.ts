import { useEffect, useEffectEvent, useState } from "react";

import { usePlayer, usePosition } from "@/hooks/usePlayer";
import type { Sound } from "@/services/player/sound";
import { selectPreferences } from "@/state/device/slice";
import { setPreferences } from "@/state/device/thunks";
import { useAppDispatch, useAppSelector } from "@/state/hooks";

import type { Track } from "./track";

const SPEEDS = [1, 0.75, 1.25];
/** A line stays up this long after its last word; the rest of the pause shows the next one. */
const LINGER_MS = 150;

/** Plays a track as soon as it is mounted. A pause keeps the line, and resumes at its start. */
export function useTrack({ sound: file, cues }: Track, onFinished: () => void) {
  const dispatch = useAppDispatch();
  const speed = useAppSelector((state) => selectPreferences(state).dialogueSpeed);
  const { play, stop, setRate, isPlaying } = usePlayer();
  const [startedAt, setStartedAt] = useState(0);
  const [index, setIndex] = useState(0);
  const [hasEnded, setEnded] = useState(false);

  const endOf = (at: number) => (cues[at] ? cues[at].end_ms + LINGER_MS : 0);
  const soundFrom = (at: number): Sound => ({
    ...file,
    span: { start_ms: endOf(at - 1), end_ms: endOf(cues.length - 1) },
  });
  const sound = soundFrom(startedAt);

  const heard = usePosition(sound, (ms) => cues.findIndex((_, at) => ms < endOf(at)));
  if (heard !== null && heard >= 0 && heard !== index) setIndex(heard);

  async function begin(at: number) {
    if ((await play(soundFrom(at), { rate: speed, onRetry: () => begin(at) })) !== "finished")
      return;
    setEnded(true);
    onFinished();
  }

  function playFrom(at: number) {
    setStartedAt(at);
    setIndex(at);
    setEnded(false);
    void begin(at);
  }

  const beginByItself = useEffectEvent(() => void begin(0));
  useEffect(() => beginByItself(), []);

  return {
    sound,
    index,
    speed,
    /** Where the clock stands while nothing plays. */
    restingMs: cues[index]?.[hasEnded ? "end_ms" : "start_ms"] ?? 0,
    isPlaying: isPlaying(sound),
    pause: stop,
    resume: () => playFrom(hasEnded ? 0 : index),
    stepBack: () => playFrom(hasEnded ? index : Math.max(0, index - 1)),
    changeSpeed() {
      const dialogueSpeed = SPEEDS[SPEEDS.indexOf(speed) + 1] ?? 1;
      setRate(dialogueSpeed);
      void dispatch(setPreferences({ dialogueSpeed }));
    },
  };
}

export type TrackControls = ReturnType<typeof useTrack>;
