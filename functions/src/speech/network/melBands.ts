import FFT from "fft.js";

import { SAMPLE_RATE, sampleCount, type Samples } from "@/audio/samples";

export const FRAME_MS = 10;
export const BAND_COUNT = 40;

const FFT_SIZE = 512;
const HOP = sampleCount(FRAME_MS);
const WINDOW_SIZE = sampleCount(25);
const PRE_EMPHASIS = 0.97;

const WINDOW = Float64Array.from(
  { length: WINDOW_SIZE },
  (_, i) => 0.54 - 0.46 * Math.cos((2 * Math.PI * i) / (WINDOW_SIZE - 1)),
);

const mel = (hertz: number) => Math.log(1 + hertz / 700);
const [LOWEST, HIGHEST] = [mel(80), mel(7600)];

/** Where each bin of the spectrum lies among the bands. It feeds the two on either side of it. */
const BIN_POSITIONS = Float64Array.from({ length: FFT_SIZE / 2 }, (_, bin) => {
  const share = (mel((bin * SAMPLE_RATE) / FFT_SIZE) - LOWEST) / (HIGHEST - LOWEST);
  return share * (BAND_COUNT + 1) - 1;
});

const fft = new FFT(FFT_SIZE);

/** The power in each mel band, frame after frame. */
export function melBands(samples: Samples): Float32Array {
  const frameCount = Math.max(0, Math.ceil((samples.length - WINDOW_SIZE) / HOP));
  const power = new Float32Array(frameCount * BAND_COUNT);
  const windowed = new Float64Array(FFT_SIZE);
  const spectrum = new Float64Array(2 * FFT_SIZE);
  for (let frame = 0; frame < frameCount; frame++) {
    for (let i = 0, at = frame * HOP; i < WINDOW_SIZE; i++, at++) {
      windowed[i] = (samples[at + 1]! - PRE_EMPHASIS * samples[at]!) * WINDOW[i]!;
    }
    fft.realTransform(spectrum, windowed);
    const bands = power.subarray(frame * BAND_COUNT, (frame + 1) * BAND_COUNT);
    for (let bin = 0; bin < BIN_POSITIONS.length; bin++) {
      const binPower = spectrum[2 * bin]! ** 2 + spectrum[2 * bin + 1]! ** 2;
      const below = Math.floor(BIN_POSITIONS[bin]!);
      const upperShare = BIN_POSITIONS[bin]! - below;
      if (below >= 0 && below < BAND_COUNT) bands[below]! += binPower * (1 - upperShare);
      if (below >= -1 && below < BAND_COUNT - 1) bands[below + 1]! += binPower * upperShare;
    }
  }
  return power;
}
