import { createAudioPlayer, type AudioPlayer } from "expo-audio";
import { AppState } from "react-native";

import { createObservable } from "../observable";
import { enterPlaybackMode } from "./audioMode";
import { mayPlay } from "./mayPlay";
import { startPlayback, type Clip, type Playback } from "./playback";
import type { PlayOutcome } from "./sound";

/** `owner` is whoever asked, so that a closing screen silences only its own sound. */
type Request = Clip & { id: string; owner: unknown; retry(): void };

const state = createObservable<{ status: "playing" | "failed"; request: Request } | null>(null);
/** Milliseconds into the file that is playing; null until it sounds. */
const position = createObservable<number | null>(null);

let sharedDevice: AudioPlayer | undefined;
let playback: Playback | null = null;
let isHushed = false;

const stop = () => playback?.stop();

function openDevice(): AudioPlayer {
  const device = createAudioPlayer(null, { keepAudioSessionActive: true });
  enterPlaybackMode().catch(console.warn);
  // Phones resume by themselves after a call, when the learner no longer expects it.
  device.addListener("playbackStatusUpdate", (status) => {
    if (status.playing && !playback) device.pause();
  });
  AppState.addEventListener("change", (appState) => {
    if (appState !== "active") stop();
  });
  return device;
}

function play(request: Request): Promise<PlayOutcome> {
  if (isHushed || !mayPlay()) return Promise.resolve("stopped");
  stop();
  const device = (sharedDevice ??= openDevice());
  state.set({ status: "playing", request });
  return new Promise((resolve) => {
    playback = startPlayback(device, request, {
      onPosition: position.set,
      onEnd(outcome) {
        playback = null;
        position.set(null);
        state.set(outcome === "failed" ? { status: "failed", request } : null);
        resolve(outcome);
      },
    });
  });
}

/** The app's one player: a new sound stops the one before. Screens reach it by `usePlayer`. */
export const player = {
  state,
  position,
  play,
  stop,
  setRate: (rate: number) => playback?.setRate(rate),

  /** Ends the owner's sound and forgets its failure. */
  release(owner: unknown) {
    if (state.get()?.request.owner !== owner) return;
    stop();
    state.set(null);
  },

  /** Nothing plays while the microphone is open, or the coach would be scored. */
  setHushed(hushed: boolean) {
    isHushed = hushed;
    if (hushed) stop();
  },
};
