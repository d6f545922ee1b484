/** All audio that the app works on is mono 16-bit PCM at this rate. */
export const SAMPLE_RATE = 16_000;

export type Samples = Int16Array;

export const FULL_SCALE = 32_768;

export const durationMs = (samples: Samples): number =>
  Math.round((samples.length * 1000) / SAMPLE_RATE);

export const sampleCount = (ms: number): number => Math.round((ms * SAMPLE_RATE) / 1000);

export const clampSample = (value: number): number =>
  Math.max(-FULL_SCALE, Math.min(FULL_SCALE - 1, Math.round(value)));

/** From sound between -1 and 1 that already has the right rate. */
export function toSamples(sound: ArrayLike<number>): Samples {
  const samples = new Int16Array(sound.length);
  for (let i = 0; i < sound.length; i++) samples[i] = clampSample(sound[i]! * FULL_SCALE);
  return samples;
}
