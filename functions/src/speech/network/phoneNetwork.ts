import { z } from "zod";

import { convolve, type Grid, type Layer } from "./convolve";
import { BAND_COUNT } from "./melBands";
import stored from "./weights.json";

const pairSchema = z.tuple([z.int(), z.int()]);

/** Weights are stored as bytes, with a scale for each output channel. */
const layerSchema = z
  .object({
    kernel: pairSchema,
    stride: pairSchema,
    spacing: z.int(),
    biases: z.array(z.number()),
    scales: z.array(z.number()),
    weights: z.string(),
  })
  .transform(({ scales, weights, ...shape }): Layer => {
    const bytes = new Float64Array(new Int8Array(Buffer.from(weights, "base64")));
    const size = bytes.length / scales.length;
    return { ...shape, weights: bytes.map((byte, i) => byte * scales[Math.floor(i / size)]!) };
  });

const LAYERS = z.array(layerSchema).parse(stored);

function throughHidden(input: Grid, layer: Layer): Grid {
  const output = convolve(input, layer);
  const { values } = output;
  const isResidual = output.channels === input.channels;
  for (let i = 0; i < values.length; i++) {
    values[i] = Math.max(0, values[i]!) + (isResidual ? input.values[i]! : 0);
  }
  return output;
}

/** For each frame of normalised levels, the log likelihood of every phone's every state. */
export function stateLikelihoods(levels: Float32Array): Float64Array {
  const steps = levels.length / BAND_COUNT;
  const input = { values: new Float64Array(levels), steps, bands: BAND_COUNT, channels: 1 };
  return convolve(LAYERS.slice(0, -1).reduce(throughHidden, input), LAYERS.at(-1)!).values;
}
