import type { Samples } from "@/audio/samples";

import { ACCENT } from "./accent";
import { melBands } from "./network/melBands";
import { frameEnergies, normalise } from "./network/normalise";
import { stateLikelihoods } from "./network/phoneNetwork";
import { PHONES, SILENCE, STATES_PER_PHONE, statesOf } from "./phones";

/** For each frame, how much worse some sound fits than the one that fits best, in nats. */
export type Misfits = Float32Array;

/** For each phone, the misfits of its states. */
type PhoneMisfits = Record<string, Misfits[]>;

/** A take as the network hears it, ten milliseconds at a time. */
export type Frames = {
  count: number;
  energies: number[];
  /** Below 1 kHz, where a voice stands out from a hiss. */
  voiceEnergies: number[];
  silence: Misfits;
  hesitation: Misfits;
  /** Against whatever may lie between words. */
  between: Misfits;
  /** Against American English. */
  native: PhoneMisfits;
  /** Against that or a Spanish accent, whichever is closer. */
  accented: PhoneMisfits;
};

const STATE_COUNT = PHONES.length * STATES_PER_PHONE;
const VOICE_BANDS = 14;
/** One odd frame, such as a click, should not sink a word. */
const WORST_MISFIT = 8;

/** What a frame costs as an accent, as the «eh» or «mm» of someone thinking, and as other speech. */
const ACCENT_COST = 0.7;
const HESITATION_COST = 1.5;
const OTHER_SPEECH_COST = 3.5;
const HESITATIONS = ["EH", "EY", "AH", "AA", "AE", "M"];

/** Frame by frame, the best of several sounds, at an extra cost. */
export function bestOf(rows: Misfits[], cost = 0): Misfits {
  const best = new Float32Array(rows[0]!.length).fill(Infinity);
  for (const row of rows) {
    for (let i = 0; i < best.length; i++) best[i] = Math.min(best[i]!, row[i]! + cost);
  }
  return best;
}

function stateMisfits(likelihoods: Float64Array, count: number): Misfits[] {
  const rows = Array.from({ length: STATE_COUNT }, () => new Float32Array(count));
  for (let frame = 0, at = 0; frame < count; frame++, at += STATE_COUNT) {
    let best = -Infinity;
    for (let state = 0; state < STATE_COUNT; state++) {
      best = Math.max(best, likelihoods[at + state]!);
    }
    for (let state = 0; state < STATE_COUNT; state++) {
      rows[state]![frame] = Math.min(WORST_MISFIT, best - likelihoods[at + state]!);
    }
  }
  return rows;
}

const byPhone = (statesFor: (phone: string) => Misfits[]): PhoneMisfits =>
  Object.fromEntries(PHONES.map((phone) => [phone, statesFor(phone)]));

export function framesOf(samples: Samples): Frames {
  const power = melBands(samples);
  const energies = frameEnergies(power);
  const rows = stateMisfits(stateLikelihoods(normalise(power)), energies.length);
  const native = byPhone((phone) => statesOf([phone]).map((state) => rows[state]!));
  const accented = byPhone((phone) =>
    native[phone]!.map((own, i) => {
      const standIns = ACCENT[phone]?.map((standIn) => native[standIn]![i]!);
      return standIns ? bestOf([own, bestOf(standIns, ACCENT_COST)]) : own;
    }),
  );
  const silence = native[SILENCE]![0]!;
  const hesitation = bestOf(HESITATIONS.flatMap((phone) => native[phone]!));
  const otherSpeech = silence.map(() => OTHER_SPEECH_COST);
  const between = bestOf([silence, bestOf([hesitation], HESITATION_COST), otherSpeech]);
  return {
    count: energies.length,
    energies,
    voiceEnergies: frameEnergies(power, VOICE_BANDS),
    silence,
    hesitation,
    between,
    native,
    accented,
  };
}
