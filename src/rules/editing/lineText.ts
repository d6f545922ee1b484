import type { DraftLine, Exercise, Word } from "@/data/line";

import { isSameData } from "../merge";
import { textHash } from "../textHash";
import { wordKey, writtenWords, type WrittenWord } from "../writtenWords";

import { blankExercise } from "./exercises";
import { changed } from "./lists";
import { proposedChunks, proposedDictation } from "./proposals";

/** A capital anywhere but at the start of a sentence, and not on "I". */
const looksLikeName = ({ text, start }: WrittenWord, line: string) =>
  /^\p{Lu}\p{Ll}/u.test(text) && /[\p{L}\p{N},]\s+$/u.test(line.slice(0, start));

/** One record for each written word: the line's own where it has one, else from `courseWords`. */
export function wordsOfLine(line: DraftLine, courseWords: Word[]): Word[] {
  const seen: string[] = [];
  return writtenWords(line.text_en).map((written, position) => {
    const key = wordKey(written.text);
    const isSameWord = (word: Word) => wordKey(word.text) === key;
    const repeat = seen.filter((each) => each === key).length;
    seen.push(key);
    const own = line.words.filter(isSameWord)[repeat];
    if (own) return { ...own, text: written.text, position };
    const known = courseWords.find((word) => word.gloss_es !== "" && isSameWord(word));
    return {
      id: `${line.id}_${textHash(key).toString(36)}_${repeat}`,
      line_id: line.id,
      position,
      text: written.text,
      gloss_es: known?.gloss_es ?? "",
      phonetic: known?.phonetic ?? null,
      // Another line's clip may be in another voice, so the word is cut from this line's.
      audio_url: null,
      is_name: known?.is_name ?? looksLikeName(written, line.text_en),
    };
  });
}

/** Empty if the line has nothing fit to dictate. */
export const dictationFor = ({ text_en, words }: DraftLine): string =>
  proposedDictation(
    text_en,
    words.flatMap((word) => (word.is_name ? word.text : [])),
  );

export const hasProposedChunks = (line: DraftLine): boolean =>
  isSameData(line.chunks, proposedChunks(line.text_en));

export const isProposedDictation = ({ type, answer, audio_url }: Exercise, line: DraftLine) =>
  type === "dictation" && audio_url === null && answer === dictationFor(line);

function proposedExercises(line: DraftLine): Exercise[] {
  const answer = dictationFor(line);
  return answer ? [{ ...blankExercise(`${line.id}_dictation`, line.id, "dictation"), answer }] : [];
}

/** Once the editor has worked on the exercises, none comes or goes by itself. */
function withExercisesFollowing(before: DraftLine, after: DraftLine): DraftLine {
  const exercises = isSameData(before.exercises, proposedExercises(before))
    ? proposedExercises(after)
    : before.exercises.map((each) =>
        isProposedDictation(each, before) ? { ...each, answer: dictationFor(after) } : each,
      );
  return { ...after, exercises };
}

/**
 * A line with new English. Its chunks and dictation follow until the editor changes them.
 * `earlierWords` are those that it had when the typing began: one that reappears comes back whole.
 */
export function withText(
  line: DraftLine,
  text_en: string,
  courseWords: Word[],
  earlierWords: Word[] = [],
): DraftLine {
  const dropped = earlierWords.filter(({ id }) => !line.words.some((word) => word.id === id));
  const words = wordsOfLine({ ...line, text_en, words: [...line.words, ...dropped] }, courseWords);
  const chunks = hasProposedChunks(line) ? proposedChunks(text_en) : line.chunks;
  return withExercisesFollowing(line, { ...line, text_en, words, chunks });
}

export const withWord = (line: DraftLine, id: string, fields: Partial<Word>): DraftLine =>
  withExercisesFollowing(line, {
    ...line,
    words: changed(line.words, id, (word) => ({ ...word, ...fields })),
  });
