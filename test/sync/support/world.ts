import { mock } from "node:test";
import { setImmediate } from "node:timers/promises";

import { decodeWav } from "@/audio/wav";
import type { Backend } from "@/services/backend";

import { UNITS } from "./course";
import { createServer } from "./server";

/** How long a request, and again its reply, is on its way. */
export const LATENCY_MS = 20;

/** A take that these tests' scorer gives this score. */
export const takeWorth = (score: number) => Int16Array.of(score);

function scoreTake({ wav_base64 }) {
  const [score] = decodeWav(Buffer.from(wav_base64, "base64"));
  return { score, transcript: "", words: [], weakest: null };
}

/** All that lies beyond the phones: a server for accounts and records, the course, and time. */
export function createWorld<Server extends { connect(): Backend }>(
  server: Server,
  wait: (ms: number) => Promise<void>,
) {
  return {
    server,
    wait,
    units: [...UNITS],
    /** The learners' files in the media store. */
    media: new Map<string, Uint8Array>(),
    functions: { scoreTake } as Record<string, (data) => unknown>,
    async until(isDone: () => unknown) {
      for (let waited = 0; !isDone(); waited += LATENCY_MS) {
        if (waited > 60_000) throw new Error(`Never happened: ${isDone}`);
        await wait(LATENCY_MS);
      }
    },
  };
}
export type World = ReturnType<typeof createWorld>;

/** A world in memory, whose clock moves only when a test waits. */
export function simulatedWorld() {
  mock.timers.reset();
  mock.timers.enable({ apis: ["setTimeout", "Date"], now: new Date("2027-03-01T12:00:00") });
  return createWorld(createServer(), async (ms) => {
    const stride = Math.max(LATENCY_MS, ms / 50);
    for (let left = ms; left > 0; left -= stride) {
      mock.timers.tick(Math.min(left, stride));
      await setImmediate();
    }
  });
}
