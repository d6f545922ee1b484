import { SAMPLE_RATE, toSamples, type Samples } from "./samples";

const ZERO_CROSSINGS = 8;
const STEPS = 256;

/** One side of a Hann-windowed sinc. Without this filter an «s» folds down into a lisp. */
const KERNEL = Float32Array.from({ length: ZERO_CROSSINGS * STEPS + 1 }, (_, step) => {
  const x = (Math.PI * step) / STEPS;
  return step === 0 ? 1 : (Math.sin(x) / x) * (0.5 + 0.5 * Math.cos(x / ZERO_CROSSINGS));
});

/** Turns mono audio between -1 and 1, at any rate, into the app's samples. */
export function resample(source: Float32Array, rate: number): Samples {
  const step = rate / SAMPLE_RATE;
  if (step === 1) return toSamples(source);
  const sound = new Float64Array(Math.floor(source.length / step));
  const cutoff = Math.min(1, 1 / step);
  const reach = ZERO_CROSSINGS / cutoff;
  for (let i = 0; i < sound.length; i++) {
    const centre = i * step;
    const last = Math.min(source.length - 1, Math.floor(centre + reach));
    let sum = 0;
    for (let j = Math.max(0, Math.ceil(centre - reach)); j <= last; j++) {
      sum += source[j]! * KERNEL[Math.round(Math.abs(j - centre) * cutoff * STEPS)]!;
    }
    sound[i] = sum * cutoff;
  }
  return toSamples(sound);
}
