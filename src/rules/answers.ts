import type { Exercise } from "@/data/line";

import { longForms } from "./contractions";
import { differences, type Differences } from "./differences";
import { saysTheSame } from "./score";
import { APOSTROPHES } from "./writtenWords";

/** Several times the longest line that can be said in one take. */
export const MAX_ANSWER_LENGTH = 500;

const isFinalMark = (character: string) => /[\p{P}\s]/u.test(character);

/** Removes what keyboards add and the eye cannot see. */
const tidy = (text: string): string =>
  text
    .replace(/\p{Cf}/gu, "")
    .normalize("NFC")
    .replace(APOSTROPHES, "'")
    .replace(/\s+/g, " ")
    .trim();

function withoutEnding(text: string): string {
  let end = text.length;
  while (end > 0 && isFinalMark(text[end - 1]!)) end--;
  return text.slice(0, end);
}

const lowerCase = (text: string) => text.toLowerCase();
const lettersOnly = (text: string) => text.toLowerCase().replace(/(?!')\p{P}/gu, "");

export type TypedCheck = Differences & { correct: boolean };

/** Exact, apart from case, spacing, the kind of apostrophe and the final punctuation. */
export function checkDictation(answer: string, typed: string): TypedCheck {
  const [wanted, given] = [withoutEnding(tidy(answer)), withoutEnding(tidy(typed))];
  const found = differences(wanted, given.slice(0, MAX_ANSWER_LENGTH), lowerCase);
  const ending = { text: tidy(answer).slice(wanted.length), differs: false };
  const correct = lowerCase(wanted) === lowerCase(given);
  return { ...found, expected: [...found.expected, ending], correct };
}

/** Spells out the contractions that `other` spells out, so that they do not show as slips. */
const spelledOutLike = (text: string, other: string): string =>
  text.replace(/[a-z]+'[a-z]+/gi, (word) => {
    const long = longForms(word.toLowerCase())
      .map((form) => form.join(" "))
      .find((form) => ` ${lettersOnly(other)} `.includes(` ${form} `));
    return long ? word[0] + long.slice(1) : word;
  });

/** A dot between letters may be said, be silent as in «a.m.», or only lack the space after it. */
const saysTheSameDotsAside = (a: string, b: string) =>
  ["$&", "$1", "$1 "].some((replacement) => {
    const read = (text: string) => text.replace(/(\p{L})\.(?=\p{L})/gu, replacement);
    return saysTheSame(read(a), read(b));
  });

/** Any accepted answer is right, with contractions either way. A wrong one meets the nearest. */
export function checkTranslation(accepted: string[], typed: string): TypedCheck {
  const given = tidy(typed).slice(0, MAX_ANSWER_LENGTH);
  const answers = accepted.map(tidy);
  const nearest = answers
    .map((answer) =>
      differences(spelledOutLike(answer, given), spelledOutLike(given, answer), lettersOnly),
    )
    .reduce((best, other) => (other.likeness > best.likeness ? other : best));
  return { ...nearest, correct: answers.some((answer) => saysTheSameDotsAside(answer, given)) };
}

export type Verdict = {
  correct: boolean;
  /** Null where the answer was chosen, not typed. */
  differences: Differences | null;
  why_es: string;
};

export function checkExercise(exercise: Exercise, given: string): Verdict {
  const { answer, explanation_es } = exercise;
  if (exercise.choices) {
    const own = exercise.choice_feedback.find(({ choice }) => choice === given)?.feedback_es;
    return { correct: given === answer, differences: null, why_es: own || explanation_es };
  }
  const { correct, ...found } =
    exercise.type === "dictation"
      ? checkDictation(answer, given)
      : checkTranslation([answer, ...exercise.alternatives], given);
  return { correct, differences: found, why_es: explanation_es };
}
