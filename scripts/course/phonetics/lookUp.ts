import { dictionary } from "cmu-pronouncing-dictionary";

import { spokenWords } from "@/rules/spokenWords";

import type { Pronunciations } from "../source/courseSchemas";
import type { Phone } from "./phones";

/** A word as it is said. One written word, such as $4.50 or R-E-Y, may be several of these. */
export type Said = { word: string; phones: Phone[] };

export const isLetterName = (word: string): boolean => /^[A-Z]$/.test(word);

export const entryOf = <Entry>(table: Record<string, Entry>, word: string): Entry | undefined =>
  Object.hasOwn(table, word) ? table[word] : undefined;

function phonesOf(word: string, { words }: Pronunciations): Phone[] | undefined {
  const headword = isLetterName(word) ? `${word.toLowerCase()}.` : word;
  return (
    entryOf(words, headword) ?? entryOf(dictionary, headword)?.match(/[A-Z]+\d?/g) ?? undefined
  );
}

/** Null if neither the course's own list nor the dictionary has the word. */
export function lookUp(written: string, pronunciations: Pronunciations): Said[] | null {
  const said: Said[] = [];
  for (const word of spokenWords(written).flat()) {
    const phones = phonesOf(word, pronunciations);
    if (!phones) return null;
    said.push({ word, phones });
  }
  return said;
}
