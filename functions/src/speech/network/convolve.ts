/** Values by step in time, then by band, then by channel. */
export type Grid = { values: Float64Array; steps: number; bands: number; channels: number };

export type Layer = {
  kernel: [steps: number, bands: number];
  stride: [steps: number, bands: number];
  /** The distance in time between the steps that the kernel reads. */
  spacing: number;
  biases: number[];
  /** One row for each output channel, laid out like a patch of the grid. */
  weights: Float64Array;
};

/** One row for each place of the kernel, with zeros past the take's ends. */
function patchesOf(grid: Grid, { kernel, stride, spacing }: Layer, steps: number, bands: number) {
  const run = kernel[1] * grid.channels;
  const patches = new Float64Array(evenCount(steps * bands) * kernel[0] * run);
  for (let place = 0, at = 0; place < steps * bands; place++) {
    for (let tap = 0; tap < kernel[0]; tap++, at += run) {
      const step = Math.floor(place / bands) * stride[0] + (tap - (kernel[0] >> 1)) * spacing;
      if (step < 0 || step >= grid.steps) continue;
      const from = (step * grid.bands + (place % bands) * stride[1]) * grid.channels;
      patches.set(grid.values.subarray(from, from + run), at);
    }
  }
  return patches;
}

const evenCount = (count: number) => count + (count % 2);

/**
 * Nearly all of the network's time is spent here. Two patches meet four channels at once, so that
 * each value that is loaded serves several sums, and `| 0` spares each index an overflow check.
 */
// prettier-ignore
function multiply(patches: Float64Array, { weights, biases }: Layer): Float64Array {
  const channels = biases.length;
  const size = (weights.length / channels) | 0;
  const products = new Float64Array((patches.length / size) * channels);
  for (let patch = 0, at = 0; patch < patches.length; patch += 2 * size, at += channels) {
    for (let channel = 0; channel < channels; channel += 4, at += 4) {
      let a0 = biases[channel]!, a1 = biases[channel + 1]!;
      let a2 = biases[channel + 2]!, a3 = biases[channel + 3]!;
      let b0 = a0, b1 = a1, b2 = a2, b3 = a3;
      for (let i = patch, end = patch + size, w = channel * size; i < end; i++, w = (w + 1) | 0) {
        const a = patches[i]!, b = patches[(i + size) | 0]!;
        const w0 = weights[w]!, w1 = weights[(w + size) | 0]!;
        const w2 = weights[(w + 2 * size) | 0]!, w3 = weights[(w + 3 * size) | 0]!;
        a0 += a * w0; a1 += a * w1; a2 += a * w2; a3 += a * w3;
        b0 += b * w0; b1 += b * w1; b2 += b * w2; b3 += b * w3;
      }
      const next = at + channels;
      products[at] = a0; products[at + 1] = a1; products[at + 2] = a2; products[at + 3] = a3;
      products[next] = b0; products[next + 1] = b1; products[next + 2] = b2; products[next + 3] = b3;
    }
  }
  return products;
}

export function convolve(grid: Grid, layer: Layer): Grid {
  const steps = Math.ceil(grid.steps / layer.stride[0]);
  const bands = Math.floor((grid.bands - layer.kernel[1]) / layer.stride[1]) + 1;
  const values = multiply(patchesOf(grid, layer, steps, bands), layer);
  return { values, steps, bands, channels: layer.biases.length };
}
