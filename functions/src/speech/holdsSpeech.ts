import { bestOf, type Frames } from "./frames";
import { isVowel, PHONES } from "./phones";
import { mean } from "./sums";

const SHORTEST_VOWEL_FRAMES = 4;
const CLEAR_LEAD = 1.5;

const SMOOTHING_FRAMES = 4;
const LOUD_RANGE = 30;
/** 2 dB. Even a long «oh» swells and fades by more. */
const LEAST_SWELL = 1.6;

function hasVowel({ native, silence }: Frames): boolean {
  const vowel = bestOf(PHONES.filter(isVowel).flatMap((phone) => native[phone]!));
  const voiced = vowel.filter((misfit, i) => misfit + CLEAR_LEAD < silence[i]!);
  return voiced.length >= SHORTEST_VOWEL_FRAMES;
}

function swells({ voiceEnergies }: Frames): boolean {
  const smooth = voiceEnergies.map((_, i) => mean(voiceEnergies.slice(i, i + SMOOTHING_FRAMES)));
  const gate = Math.max(...smooth) / LOUD_RANGE;
  const loud = smooth.filter((energy) => energy > gate).sort((a, b) => a - b);
  return loud.at(-1)! > LEAST_SWELL * loud[Math.floor(loud.length / 5)]!;
}

/** Noise and coughs have no vowel. A hum can pass for one, but it never swells or fades. */
export const holdsSpeech = (frames: Frames): boolean => hasVowel(frames) && swells(frames);
