import { wordKey, writtenWords } from "@/rules/writtenWords";

import { lookUp, type Said } from "../phonetics/lookUp";
import type { World } from "../source/courseFlaws";
import type { Delivery, LineSource } from "../source/unitSchema";
import {
  BE,
  JOINED_AFTER_COMMA,
  LIGHT_WORDS,
  PRONOUNS,
  QUESTION_WORD,
  TRAILING_AFTER_COMMA,
} from "./wordClasses";

type Tune = "fall" | "exclaim" | "rise";

/** A written word with all that a voice needs, so that any run of them can be said alone. */
export type ScriptWord = {
  said: Said[];
  accent: "none" | "plain" | "strong";
  pause: "none" | "comma" | "sentence";
  /** That of its phrase. */
  tune: Tune;
  /** A writer gave these phones for this place, so no weak form replaces them. */
  isFixed: boolean;
};

type Token = { key: string; after: string; said: Said[]; isFixed: boolean };

const SENTENCE_END = /[.!?…]/;
const COMMA = /[,;:—–]/;

/** Splits a list after each item that passes the test. */
export function splitAfter<Item>(items: Item[], isLast: (item: Item) => boolean): Item[][] {
  const runs: Item[][] = [[]];
  for (const item of items) {
    runs.at(-1)!.push(item);
    if (isLast(item)) runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

const phrasesOf = (sentence: Token[]) => splitAfter(sentence, ({ after }) => COMMA.test(after));

function tuneOf(sentence: Token[]): Tune {
  const { after } = sentence.at(-1)!;
  if (!after.includes("?")) return after.includes("!") ? "exclaim" : "fall";
  const isOpen = phrasesOf(sentence).some((phrase) =>
    QUESTION_WORD.test(phrase.map(({ key }) => key).join(" ")),
  );
  const offersChoice = sentence.slice(1).some(({ key }) => key === "or");
  return sentence.length > 1 && (isOpen || offersChoice) ? "fall" : "rise";
}

/** "Where are you FROM?", "Yes, it IS" and "Where IS it?" all accent a light word. */
function isAccented(word: string, following: string[]): boolean {
  if (!LIGHT_WORDS.has(word)) return true;
  if (following.length === 0) return !PRONOUNS.has(word);
  return BE.has(word) && following.every((next) => PRONOUNS.has(next));
}

function markSentence(sentence: Token[], tune: Tune, stress: string[], world: World): ScriptWord[] {
  const phrases = phrasesOf(sentence);
  const tag = phrases.length > 1 && phrases.at(-1)!.length === 1 ? sentence.at(-1)! : undefined;
  // "Hi, Ana" and "Again, please" trail off in one breath.
  const trails =
    tag && (TRAILING_AFTER_COMMA.has(tag.key) || Object.hasOwn(world.cast.characters, tag.key));
  const runsOn = tag && (trails || JOINED_AFTER_COMMA.has(tag.key)) ? sentence.at(-2) : undefined;

  const accentOf = (token: Token, following: Token[]): ScriptWord["accent"] => {
    if (stress.includes(token.key)) return "strong";
    if (trails && token === tag) return "none";
    const rest = following.map(({ key }) => key);
    return isAccented(token.key, rest) ? "plain" : "none";
  };
  const pauseAfter = (token: Token): ScriptWord["pause"] => {
    if (token === sentence.at(-1)) return "sentence";
    return COMMA.test(token.after) && token !== runsOn ? "comma" : "none";
  };
  const tuneOfPhrase = (phrase: Token[], next: Token[] | undefined): Tune => {
    if (!next || phrase.at(-1) === runsOn) return tune;
    // "Tea, or coffee?" rises on its first choice.
    if (next[0]!.key === "or" && sentence.at(-1)!.after.includes("?")) return "rise";
    return tune === "rise" ? "fall" : tune;
  };
  return phrases.flatMap((phrase, p) =>
    phrase.map((token, i) => ({
      said: token.said,
      accent: accentOf(token, phrase.slice(i + 1)),
      pause: pauseAfter(token),
      tune: tuneOfPhrase(phrase, phrases[p + 1]),
      isFixed: token.isFixed,
    })),
  );
}

type Spoken = Delivery & { en: string; words?: LineSource["words"] };

/** One entry for each written word of a text that has passed the course's checks. */
export function scriptOf({ en, words, stress = [], tune }: Spoken, world: World): ScriptWord[] {
  const tokens = writtenWords(en).map(({ text, end }, i, all): Token => {
    const key = wordKey(text);
    const phones = words?.[i]?.arpabet;
    const said = phones ? [{ word: key, phones }] : lookUp(text, world.pronunciations)!;
    return { key, after: en.slice(end, all[i + 1]?.start), said, isFixed: phones !== undefined };
  });
  const sentences = splitAfter(tokens, ({ after }) => SENTENCE_END.test(after));
  return sentences.flatMap((sentence) => {
    const chosen = sentence === sentences.at(-1) ? tune : undefined;
    return markSentence(sentence, chosen ?? tuneOf(sentence), stress.map(wordKey), world);
  });
}
