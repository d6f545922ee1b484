import { SILENCE, type Phones } from "./phones";
import type { Candidates } from "./recogniser";

/** Words are named by their phones, so no text of a line ever reaches a grammar. */
const nameOf = (phones: Phones) => `_${phones.join("_")}`;
export const phonesOf = (name: string): Phones => name.split("_").slice(1);
export const namesIn = (grammar: string): string[] => [...new Set(grammar.match(/_\w+/g))];
export const PAUSE = nameOf([SILENCE]);

/**
 * The decoder shapes a word's first sound for only one of the sounds that may come before it: the
 * first in the alphabet, with SIL always among them. A sound that sorts after SIL therefore needs a
 * likeness that sorts before it, on a branch too unlikely ever to be taken.
 */
const LIKENESS: Record<string, string> = { T: "K", TH: "F", UW: "OW", V: "F", Z: "S", ZH: "SH" };

function junction(last: Candidates | undefined, next: Candidates): string {
  if (!last) return `[${PAUSE}]`;
  if (next.followsPause) return PAUSE;
  const likeness = LIKENESS[last.variants[0]!.at(-1)!];
  return likeness ? `(/1/ <NULL> | /1e-30/ ${nameOf([likeness])})` : "";
}

/**
 * Both readings share one search, which halves the work and puts their fits on one scale. The free
 * one can never finish: it leads until the utterance is stopped, and then the right one is left.
 */
export function grammarOf(words: Candidates[]): string {
  const chain = (optionsOf: (word: Candidates) => Phones[]) =>
    words
      .map(
        (word, i) => `${junction(words[i - 1], word)} (${optionsOf(word).map(nameOf).join("|")})`,
      )
      .join(" ");
  return `#JSGF V1.0; grammar take;
    public <take> = <right> [${PAUSE}] | <free> <endless>;
    <right> = ${chain(({ variants }) => variants)};
    <free> = ${chain(({ variants, rivals }) => [...variants, ...rivals])};
    <endless> = ${PAUSE} <endless>;`;
}
