import { longForms, shortForm } from "@/rules/contractions";
import type { Reading } from "@/rules/spokenNumbers";

const TEENS_AND_TENS = [
  ["thirteen", "thirty"],
  ["fourteen", "forty"],
  ["fifteen", "fifty"],
  ["sixteen", "sixty"],
  ["seventeen", "seventy"],
  ["eighteen", "eighty"],
  ["nineteen", "ninety"],
];

/** What sounds close to a word but turns its meaning round, so that it is no mere accent. */
export function oppositesOf(word: string): Reading[] {
  const [verb, not] = longForms(word)[0] ?? [];
  if (verb && not === "not") return [[verb]];
  const negative = shortForm(word, "not");
  if (negative) return [[negative], [word, "not"]];
  if (/^am$|'(m|re|s)$/.test(word)) return [[word, "not"]];
  const pair = TEENS_AND_TENS.find((numbers) => numbers.includes(word)) ?? [];
  return pair.filter((number) => number !== word).map((number) => [number]);
}
