import { writtenWords, type WrittenWord } from "../writtenWords";

const MOST_CHUNKS = 3;
/** About as many new words as a beginner can repeat at once. */
const CHUNK_STEP = 3;

/** Runs of words with nothing but spaces between them. A word that fails `fits` ends a run too. */
function phrasesOf(text: string, fits: (word: string) => boolean): WrittenWord[][] {
  const phrases: WrittenWord[][] = [];
  for (const word of writtenWords(text).filter((each) => fits(each.text))) {
    const phrase = phrases.at(-1);
    const isJoined = phrase && text.slice(phrase.at(-1)!.end, word.start).trim() === "";
    if (isJoined) phrase.push(word);
    else phrases.push([word]);
  }
  return phrases;
}

const textOf = (words: WrittenWord[]) => words.map((word) => word.text).join(" ");

/** Ever longer endings of a phrase, up to all of it. */
function buildUp(phrase: WrittenWord[]): WrittenWord[][] {
  const steps = Math.ceil(phrase.length / CHUNK_STEP);
  return Array.from({ length: steps }, (_, step) =>
    phrase.slice(-Math.floor((phrase.length * (step + 1)) / steps)),
  );
}

/** Parts to drill before the whole line, from its end backwards, as the tune lies there. */
export function proposedChunks(text: string): string[] {
  const total = writtenWords(text).length;
  const chunks = phrasesOf(text, () => true)
    .reverse()
    .flatMap(buildUp)
    .filter((chunk) => chunk.length > 1 && chunk.length < total)
    .map(textOf);
  return [...new Set(chunks)].slice(0, MOST_CHUNKS);
}

/**
 * The longest stretch that can be written in only one way from hearing it: no punctuation,
 * figure, hyphen, accent or name. Empty if the line has none.
 */
export function proposedDictation(text: string, names: string[]): string {
  const isPlain = (word: string) => /^[a-z'’]+$/i.test(word) && !names.includes(word);
  const longest = phrasesOf(text, isPlain).reduce(
    (best, phrase) => (phrase.length > best.length ? phrase : best),
    [],
  );
  return textOf(longest);
}
