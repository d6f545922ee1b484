import { useCallback, useEffect, useMemo, useRef, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import type { Samples } from "@/audio/samples";
import { createRecorder } from "@/services/recorder";
import { useMicrophone } from "@/services/recorder/useMicrophone";

import { usePresence } from "./usePresence";

/** A browser's permission changes in its address bar, without the page ever being left. */
const RECHECK_MS = 1000;

export type Recorder = ReturnType<typeof useRecorder>;

/** `onTake` gets each take that is long and loud enough, untrimmed. Hand the result to `RecordButton`. */
export function useRecorder({ onTake }: { onTake: (samples: Samples) => void }) {
  const microphone = useMicrophone();
  const recorder = useMemo(() => createRecorder(microphone), [microphone]);
  const { phase, notice } = useSyncExternalStore(recorder.state.subscribe, recorder.state.get);
  const latestOnTake = useRef(onTake);
  useEffect(() => {
    latestOnTake.current = onTake;
  });

  usePresence(recorder.cancel);

  useEffect(() => {
    void recorder.checkPermission();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void recorder.checkPermission();
      else recorder.cancel();
    });
    return () => subscription.remove();
  }, [recorder]);

  useEffect(() => {
    if (notice !== "denied") return;
    const timer = setInterval(recorder.checkPermission, RECHECK_MS);
    return () => clearInterval(timer);
  }, [notice, recorder]);

  const start = useCallback(async () => {
    const samples = await recorder.record();
    if (samples) latestOnTake.current(samples);
  }, [recorder]);

  return {
    phase,
    notice,
    meter: recorder.meter,
    start,
    stop: recorder.stop,
    cancel: recorder.cancel,
  };
}
