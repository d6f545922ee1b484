import { sampleCount, type Samples } from "@/audio/samples";
import { isAudible, MAX_TAKE_MS } from "@/audio/silence";

import { createObservable } from "../observable";
import { player } from "../player";
import { barHeight } from "./level";
import type { Microphone } from "./microphone";

const METER_BARS = 16;

/** Why the last hold gave no take. `allowed`: it went on answering the permission prompt. */
export type RecorderNotice = "unheard" | "allowed" | "denied" | "unavailable";

type RecorderState = {
  phase: "idle" | "opening" | "recording" | "closing";
  notice: RecorderNotice | null;
};

const SILENT_METER = { bars: Array<number>(METER_BARS).fill(0), elapsedMs: 0 };

/** One hold runs idle → opening → recording → closing, and a release may come at any point. */
export function createRecorder(microphone: Microphone) {
  const state = createObservable<RecorderState>({ phase: "idle", notice: null });
  const meter = createObservable(SILENT_METER);
  let hold: "held" | "released" | "cancelled" = "released";
  let onHoldEnd: (() => void) | undefined;
  /** Known ahead of the hold, as asking then would cost the first syllable. */
  let isAllowed = false;

  function enter(phase: RecorderState["phase"], notice: RecorderNotice | null = null) {
    player.setHushed(phase !== "idle");
    state.set({ phase, notice });
  }

  function endHold(how: "released" | "cancelled") {
    if (hold !== "cancelled") hold = how;
    onHoldEnd?.();
  }

  async function checkPermission() {
    isAllowed = await microphone.isAllowed().catch(() => false);
    if (isAllowed && state.get().notice === "denied") enter("idle");
    return isAllowed;
  }

  async function captureHold(): Promise<Samples> {
    const startedAt = Date.now();
    meter.set(SILENT_METER);
    const capture = await microphone.open((level) => {
      const bars = [...meter.get().bars.slice(1), barHeight(level)];
      meter.set({ bars, elapsedMs: Date.now() - startedAt });
    });
    if (hold === "held") {
      const holdEnded = new Promise<void>((resolve) => (onHoldEnd = resolve));
      const limit = setTimeout(() => endHold("released"), MAX_TAKE_MS);
      enter("recording");
      await holdEnded;
      clearTimeout(limit);
    }
    enter("closing");
    return (await capture.close()).subarray(0, sampleCount(MAX_TAKE_MS));
  }

  async function attempt(): Promise<Samples | RecorderNotice> {
    enter("opening");
    try {
      if (!isAllowed && !(await checkPermission())) {
        isAllowed = await microphone.ask();
        return isAllowed ? "allowed" : "denied";
      }
      const samples = await captureHold();
      if (isAudible(samples)) return samples;
      // A stray tap and then the real hold: the finger is down again already.
      return hold === "held" ? await attempt() : "unheard";
    } catch {
      const wasRevoked = isAllowed && !(await checkPermission());
      return wasRevoked ? "denied" : "unavailable";
    }
  }

  function finish(result: Samples | RecorderNotice): Samples | null {
    const isCancelled = hold === "cancelled";
    if (typeof result === "string") {
      enter("idle", isCancelled && result === "unheard" ? null : result);
      return null;
    }
    enter("idle");
    return isCancelled ? null : result;
  }

  return {
    state,
    meter,
    checkPermission,
    /** Records until `stop` or the time limit. Gives null if there is no take worth keeping. */
    async record(): Promise<Samples | null> {
      hold = "held";
      return state.get().phase === "idle" ? finish(await attempt()) : null;
    },
    stop: () => endHold("released"),
    /** Stops and throws the take away. */
    cancel: () => endHold("cancelled"),
  };
}
