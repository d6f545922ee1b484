import { speechLevel } from "@/audio/loudness";
import { clampSample, FULL_SCALE, SAMPLE_RATE, sampleCount, type Samples } from "@/audio/samples";

import type { Chance } from "./chance";

const sound = (ms: number, valueAt: (seconds: number) => number): Samples =>
  new Int16Array(sampleCount(ms)).map((_, i) => clampSample(FULL_SCALE * valueAt(i / SAMPLE_RATE)));

/** Random values whose level is 1. A `dullness` of 0 hisses, and one near 1 rumbles. */
function hiss(chance: Chance, dullness: number): () => number {
  let value = 0;
  const spread = Math.sqrt(3 * (1 - dullness ** 2));
  return () => (value = dullness * value + chance.between(-spread, spread));
}

export const silence = (ms: number): Samples => sound(ms, () => 0);

export function noise(ms: number, chance: Chance): Samples {
  const next = hiss(chance, chance.between(0, 0.98));
  const gusts = chance.between(0, 30);
  return sound(ms, (time) => 0.1 * next() * (1 + 0.8 * Math.sin(gusts * time)));
}

export function hum(ms: number, chance: Chance): Samples {
  const [pitch, fading] = [chance.between(50, 240), chance.between(0.25, 0.7)];
  return sound(ms, (time) => {
    const phase = 2 * Math.PI * pitch * time + 0.5 * Math.sin(30 * time);
    return [1, 2, 3, 4, 5, 6].reduce((all, n) => all + 0.3 * fading ** n * Math.sin(n * phase), 0);
  });
}

/** Bursts of breath that die away, with a little voice in them. */
export function cough(ms: number, chance: Chance): Samples {
  const next = hiss(chance, chance.between(0.5, 0.95));
  const [period, pitch] = [chance.between(0.25, 0.5), chance.between(120, 300)];
  return sound(ms, (time) => {
    const rasp = 1 + 0.7 * Math.sin(2 * Math.PI * pitch * time);
    return 0.3 * Math.exp(-14 * (time % period)) * rasp * next();
  });
}

export function inTurn(...parts: Samples[]): Samples {
  const joined = new Int16Array(parts.reduce((length, part) => length + part.length, 0));
  parts.reduce((at, part) => (joined.set(part, at), at + part.length), 0);
  return joined;
}

/** A gain past full scale clips. */
export const amplified = (samples: Samples, gain: number): Samples =>
  samples.map((sample) => clampSample(sample * gain));

export function withNoise(samples: Samples, decibelsBelow: number, chance: Chance): Samples {
  const level = FULL_SCALE * speechLevel(samples) * 10 ** (-decibelsBelow / 20);
  const next = hiss(chance, chance.between(0, 0.98));
  return samples.map((sample) => clampSample(sample + level * next()));
}
