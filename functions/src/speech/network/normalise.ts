import { mean } from "../sums";
import { BAND_COUNT } from "./melBands";

/** Frames 25 dB or more below the loudest say nothing about the voice or the microphone. */
const LOUD_RANGE = 300;
/** Makes a quiet room and digital silence look alike. */
const FLOOR = 1e-5;
/** The mean spectrum of this many frames is as much the words' as the microphone's. */
const HALF_TRUSTED_FRAMES = 50;
const SPREAD = 3;

/** The mean power of each frame's lowest bands. */
export function frameEnergies(power: Float32Array, bandCount = BAND_COUNT): number[] {
  return Array.from({ length: power.length / BAND_COUNT }, (_, frame) =>
    mean(power.subarray(frame * BAND_COUNT, frame * BAND_COUNT + bandCount)),
  );
}

/**
 * Log levels without the take's loudness or its microphone's colour. A one-word take keeps most of
 * its colour, as taking it all away would take the vowel too.
 */
export function normalise(power: Float32Array): Float32Array {
  const energies = frameEnergies(power);
  const gate = Math.max(...energies) / LOUD_RANGE;
  const loud = [...energies.keys()].filter((frame) => energies[frame]! >= gate);
  const loudness = mean(loud.map((frame) => energies[frame]!)) || 1;
  const levels = power.map((value) => Math.log(value / loudness + FLOOR));
  const bandMeans = Array.from({ length: BAND_COUNT }, (_, band) =>
    mean(loud.map((frame) => levels[frame * BAND_COUNT + band]!)),
  );
  const trust = loud.length / (loud.length + HALF_TRUSTED_FRAMES);
  const offsets = bandMeans.map((bandMean) => trust * bandMean + (1 - trust) * mean(bandMeans));
  return levels.map((level, i) => (level - offsets[i % BAND_COUNT]!) / SPREAD);
}
