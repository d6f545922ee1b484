import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  useAudioStream,
  type AudioStream,
} from "expo-audio";
import pTimeout from "p-timeout";
import { useMemo } from "react";

import { rootMeanSquare } from "@/audio/loudness";
import { resample } from "@/audio/resample";
import { SAMPLE_RATE } from "@/audio/samples";

import { enterPlaybackMode } from "../player/audioMode";
import type { Capture, Microphone } from "./microphone";

/** Phones hand sound over in blocks of 100 ms, and stopping drops the unfinished one. */
const LAST_BLOCK_MS = 150;

function join(blocks: Float32Array[]): Float32Array {
  const whole = new Float32Array(blocks.reduce((sum, block) => sum + block.length, 0));
  let at = 0;
  for (const block of blocks) {
    whole.set(block, at);
    at += block.length;
  }
  return whole;
}

async function capture(stream: AudioStream, onLevel: (level: number) => void): Promise<Capture> {
  const blocks: Float32Array[] = [];
  let rate = SAMPLE_RATE;
  let onBlock: (() => void) | undefined;

  const listener = stream.addListener("audioStreamBuffer", ({ data, sampleRate }) => {
    const block = new Float32Array(data);
    blocks.push(block);
    rate = sampleRate;
    onLevel(rootMeanSquare(block));
    onBlock?.();
  });

  async function release() {
    try {
      listener.remove();
      stream.stop();
    } finally {
      // The stream leaves iOS in a mode that only records.
      await enterPlaybackMode();
    }
  }

  try {
    await stream.start();
  } catch (error) {
    await release();
    throw error;
  }

  return {
    async close() {
      const lastBlock = new Promise<void>((resolve) => (onBlock = resolve));
      await pTimeout(lastBlock, { milliseconds: LAST_BLOCK_MS, message: false });
      await release();
      return resample(join(blocks), rate);
    },
  };
}

export function useMicrophone(): Microphone {
  const { stream } = useAudioStream({ sampleRate: SAMPLE_RATE, channels: 1, encoding: "float32" });
  return useMemo(
    () => ({
      isAllowed: async () => (await getRecordingPermissionsAsync()).granted,
      ask: async () => (await requestRecordingPermissionsAsync()).granted,
      open: (onLevel) => capture(stream, onLevel),
    }),
    [stream],
  );
}
