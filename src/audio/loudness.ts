import { FULL_SCALE, sampleCount, type Samples } from "./samples";

export const FRAME_MS = 20;
const WAVEFORM_BARS = 36;

/** -20 dBFS: loud on a phone's speaker, with room for the peaks of speech. */
const SPEECH_TARGET = 0.1;
const PEAK_CEILING = 0.97;

export function rootMeanSquare(values: ArrayLike<number>): number {
  let sum = 0;
  for (let i = 0; i < values.length; i++) sum += values[i]! * values[i]!;
  return values.length === 0 ? 0 : Math.sqrt(sum / values.length);
}

/** From 0 to 1. */
export const levelOf = (samples: Samples): number => rootMeanSquare(samples) / FULL_SCALE;

const levelsOfParts = (samples: Samples, size: number, count: number): number[] =>
  Array.from({ length: count }, (_, i) => levelOf(samples.subarray(i * size, (i + 1) * size)));

export function frameLevels(samples: Samples): number[] {
  const size = sampleCount(FRAME_MS);
  return levelsOfParts(samples, size, Math.floor(samples.length / size));
}

/** The level while someone speaks. Pauses are left out, so a slow speaker is not made louder. */
export function speechLevel(samples: Samples): number {
  const levels = frameLevels(samples);
  const gate = Math.max(...levels) / 10;
  return rootMeanSquare(levels.filter((level) => level > gate));
}

/** Brings speech to the loudness that every voice in the course has. */
export function evenLoudness(samples: Samples): Samples {
  const level = speechLevel(samples);
  if (level === 0) return samples;
  const gain = SPEECH_TARGET / level / FULL_SCALE;
  const knee = 0.7;
  const room = PEAK_CEILING - knee;
  const even = new Int16Array(samples.length);
  for (let i = 0; i < samples.length; i++) {
    const value = samples[i]! * gain;
    const over = Math.abs(value) - knee;
    // Rounding off a thump keeps it from clipping without making the whole take quieter.
    even[i] =
      FULL_SCALE * (over > 0 ? Math.sign(value) * (knee + room * Math.tanh(over / room)) : value);
  }
  return even;
}

/** Bar heights for a waveform, from 0 to 100. */
export function peaksOf(samples: Samples): number[] {
  const levels = levelsOfParts(samples, Math.ceil(samples.length / WAVEFORM_BARS), WAVEFORM_BARS);
  const top = Math.max(...levels);
  return levels.map((level) => (top === 0 ? 0 : Math.round((100 * level) / top)));
}
