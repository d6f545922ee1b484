import { entryOf } from "../phonetics/lookUp";
import { isVowel } from "../phonetics/phones";
import type { Pronunciations } from "../source/courseSchemas";
import type { ScriptWord } from "./script";

/** Gives the small words in the middle of a phrase the sounds that they have in running speech. */
export function withWeakForms(script: ScriptWord[], pronunciations: Pronunciations): ScriptWord[] {
  return script.map((written, i) => {
    const next = script[i + 1]?.said[0]?.phones[0];
    if (!next || written.isFixed || written.accent !== "none") return written;
    const { word } = written.said[0]!;
    const linking = isVowel(next) ? entryOf(pronunciations.weak_before_vowel, word) : undefined;
    const phones = linking ?? entryOf(pronunciations.weak, word);
    return phones ? { ...written, said: [{ word, phones }] } : written;
  });
}
