import type { Samples } from "@/audio/samples";

import type { Phones } from "./phones";

/** A word's right pronunciations, and wrong ones that it may have been given. */
export type Candidates = { variants: Phones[]; rivals: Phones[]; followsPause: boolean };

/** `misfit` is how far a word's frames are from the sounds that fit them best, in nats. */
export type Fit = { phones: Phones; frames: number; misfit: number };

/** Speech to text, for speech whose words are known but for how each was said. */
export interface Recogniser {
  /** Empty for a word that the recogniser's dictionary lacks. */
  lookUp(word: string): Phones[];
  /**
   * Decodes a take twice: `right` with the words' variants alone, `free` with their rivals too.
   * Each has one fit a word, or is empty if the take cannot be those words.
   */
  recognise(samples: Samples, words: Candidates[]): { right: Fit[]; free: Fit[] };
}
