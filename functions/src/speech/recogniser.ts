import type { Samples } from "@/audio/samples";
import type { Span } from "@/data/basics";

/** A pronunciation in ARPAbet without stress marks, such as S IY T. */
export type Phones = string[];

/** One thing that may be said. `cost` is the evidence that it needs to be chosen, in nats. */
export type Choice = { words: Phones[]; cost: number };

/** A stretch of a take. `misfit` is how far it is from the sounds that fit it best, in nats. */
export type Stretch = Span & { misfit: number };

export type Recognition<C extends Choice> = {
  /** For each slot, what was said there; null if it was left out. */
  slots: ((Stretch & { choice: C }) | null)[];
  /** Whatever lies between the words. */
  gaps: Stretch[];
};

/** Speech to text, for speech that is expected to be a sequence of choices. */
export interface Recogniser {
  /** Empty for a word that the recogniser's dictionary lacks. */
  lookUp(word: string): Phones[];
  recognise<C extends Choice>(samples: Samples, slots: C[][]): Promise<Recognition<C>>;
}
