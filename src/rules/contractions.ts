import type { Reading } from "./spokenNumbers";

const IRREGULAR = new Map([
  ["can't", ["can", "not"]],
  ["cannot", ["can", "not"]],
  ["won't", ["will", "not"]],
  ["let's", ["let", "us"]],
]);

const ENDINGS = new Map([
  ["n't", "not"],
  ["'m", "am"],
  ["'re", "are"],
  ["'ve", "have"],
  ["'ll", "will"],
  ["'s", "is"],
  ["'d", "would"],
]);

const PERFECT_ENDINGS = new Map([
  ["'s", "has"],
  ["'d", "had"],
]);

/** Only before these can «she's» be «she has». «She has twenty» must not pass for «She's twenty». */
const AFTER_PERFECT =
  /^(got|been|had|gone|done|seen|made|met|lost|left|taken|never|already|just|better|\w{2,}ed)$/;

const PRONOUNS = "i|you|he|she|it|we|they|that|there|who";
const HOSTS = new Map([
  ["n't", /^(is|are|was|were|do|does|did|have|has|had|could|would|should|must)$/],
  ["'m", /^i$/],
  ["'re", /^(you|we|they)$/],
  ["'ve", /^(i|you|we|they)$/],
  ["'ll", new RegExp(`^(${PRONOUNS})$`)],
  ["'s", /^(he|she|it|that|there|here|who|what|where|when|how|name)$/],
  ["'d", new RegExp(`^(${PRONOUNS})$`)],
]);

/** The long forms of a lower-case word that stands before `next`. Empty if it is no contraction. */
export function longForms(word: string, next = ""): Reading[] {
  const irregular = IRREGULAR.get(word);
  if (irregular) return [irregular];
  const endings = AFTER_PERFECT.test(next) ? [...ENDINGS, ...PERFECT_ENDINGS] : [...ENDINGS];
  return endings
    .filter(([ending]) => word.endsWith(ending) && word !== ending)
    .map(([ending, long]) => [word.slice(0, -ending.length), long]);
}

/** The one word that two lower-case words are commonly run into, if there is one. */
export function shortForm(first: string, second: string): string | null {
  for (const [short, long] of IRREGULAR) if (long[0] === first && long[1] === second) return short;
  for (const [ending, long] of ENDINGS) {
    if (long === second && HOSTS.get(ending)!.test(first)) return first + ending;
  }
  return null;
}
