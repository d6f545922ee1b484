import { dirname, join } from "node:path";

import type { Config, Decoder } from "soundswallower";

import { FULL_SCALE, SAMPLE_RATE, type Samples } from "@/audio/samples";

/** A soundswallower decoder with a WebAssembly memory of its own, which goes when it goes. */
export async function createDecoder(config: Config): Promise<Decoder> {
  const { default: createModule } = await import("soundswallower");
  const others = process.listenerCount("uncaughtException");
  const creating = createModule();
  // Emscripten leaves a listener on the process, which would keep that memory for good.
  for (const listener of process.listeners("uncaughtException").slice(others)) {
    process.off("uncaughtException", listener);
  }
  const { Decoder } = await creating;
  const hmm = join(dirname(require.resolve("soundswallower")), "model", "en-us");
  const decoder = new Decoder({ hmm, samprate: SAMPLE_RATE, loglevel: "FATAL", ...config });
  await decoder.initialize();
  return decoder;
}

/** Starts an utterance and searches all of it. The caller stops it. */
export function search(decoder: Decoder, samples: Samples): void {
  const scaled = new Float32Array(samples).map((sample) => sample / FULL_SCALE);
  decoder.start();
  decoder.process_audio(scaled, false, true);
}
