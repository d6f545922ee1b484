import type { AudioPlayer, AudioSource } from "expo-audio";

import type { MediaKey, Span } from "@/data/basics";

import type { PlayOutcome } from "./sound";

/** Browsers report the position four times a second, too seldom to end on a word's edge. */
const TICK_MS = 20;
/** How long a clip may take to load, or may stall, before it counts as failed. */
export const PATIENCE_MS = 7000;
/** A player that has run out can rest this far short of its stated duration. */
const END_SLACK_MS = 80;

export type Clip = {
  /** Set for the course's media, whose content never changes under its key. */
  key?: MediaKey;
  load: () => Promise<AudioSource>;
  span?: Span;
  rate: number;
};
export type Playback = { stop(): void; setRate(rate: number): void };
type Listeners = { onPosition(ms: number): void; onEnd(outcome: PlayOutcome): void };

/** A line's words and chunks lie in one file, which need not be loaded again for each. */
const loadedKeys = new WeakMap<AudioPlayer, MediaKey | undefined>();

/** Sees one clip through, from loading to its end. `onEnd` is called exactly once. */
export function startPlayback(device: AudioPlayer, clip: Clip, listeners: Listeners): Playback {
  let phase: "fetching" | "loading" | "seeking" | "starting" | "playing" | "ended" = "fetching";
  let { rate } = clip;
  let position = clip.span?.start_ms ?? 0;
  let movedAt = Date.now();
  const isRepeat = !!clip.key && clip.key === loadedKeys.get(device) && device.isLoaded;

  const ticker = setInterval(tick, TICK_MS);
  const updates = device.addListener("playbackStatusUpdate", (status) => {
    if (phase === "fetching") return;
    if (status.error) end("failed");
    else if (status.didJustFinish && phase === "playing") end("finished");
    else tick();
  });

  function end(outcome: PlayOutcome) {
    if (phase === "ended") return;
    phase = "ended";
    clearInterval(ticker);
    updates.remove();
    device.pause();
    if (outcome === "failed") loadedKeys.delete(device);
    listeners.onEnd(outcome);
  }

  async function load() {
    if (isRepeat) return begin();
    const source = await clip.load();
    if (phase !== "fetching") return;
    device.replace(source);
    loadedKeys.set(device, clip.key);
    phase = "loading";
  }

  async function begin() {
    phase = "seeking";
    if (position > 0 || isRepeat) await device.seekTo(position / 1000, 0, 0);
    if (phase !== "seeking") return;
    phase = "starting";
    device.setPlaybackRate(rate, "high");
    device.play();
  }

  function follow() {
    const now = device.currentTime * 1000;
    if (now > position + 1) {
      [phase, position, movedAt] = ["playing", now, Date.now()];
      listeners.onPosition(now);
    }
    if (clip.span && now >= clip.span.end_ms - TICK_MS / 2) end("finished");
    else if (phase === "playing" && device.paused && !device.isBuffering) {
      // Short of the end, the system paused it: a call, or headphones pulled out.
      end(now >= device.duration * 1000 - END_SLACK_MS ? "finished" : "stopped");
    }
  }

  function tick() {
    if (phase === "loading" && device.isLoaded) begin().catch(() => end("failed"));
    else if (phase === "starting" || phase === "playing") follow();
    if (Date.now() - movedAt > PATIENCE_MS) end("failed");
  }

  load().catch(() => end("failed"));

  return {
    stop: () => end("stopped"),
    setRate(next) {
      rate = next;
      device.setPlaybackRate(rate, "high");
    },
  };
}
