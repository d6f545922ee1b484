import type { DraftLine, Exercise, Word } from "@/data/line";

import { isSameData } from "../merge";
import { textHash } from "../textHash";
import { wordKey, writtenWords, type WrittenWord } from "../writtenWords";

import { blankExercise } from "./exercises";
import { proposedChunks, proposedDictation } from "./proposals";

/** Takes out what a word processor adds and the eye cannot see. Its quotes and dashes stay. */
const plainText = (text: string): string =>
  text
    .replace(/\p{Cf}/gu, "")
    .replace(/[ﬀ-ﬆ]/g, (ligature) => ligature.normalize("NFKC"))
    .replace(/[\r\n]+|\s/g, " ")
    .normalize("NFC");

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

export const dictationFor = ({ text_en, words }: DraftLine): string | null =>
  proposedDictation(
    text_en,
    words.flatMap((word) => (word.is_name ? word.text : [])),
  );

function exercisesFollowing(before: DraftLine, after: DraftLine): Exercise[] {
  const [was, answer] = [dictationFor(before), dictationFor(after)];
  if (was === null && answer !== null && before.exercises.length === 0) {
    return [{ ...blankExercise(`${after.id}_dictation`, after.id, "dictation"), answer }];
  }
  return before.exercises.flatMap((exercise) => {
    const isProposal =
      exercise.type === "dictation" && exercise.answer === was && exercise.audio_url === null;
    if (!isProposal) return exercise;
    return answer === null ? [] : { ...exercise, answer };
  });
}

/** A line with new English. Its chunks and dictation follow until the editor changes them. */
export function withText(line: DraftLine, typed: string, courseWords: Word[]): DraftLine {
  const reworded = { ...line, text_en: plainText(typed) };
  const after = { ...reworded, words: wordsOfLine(reworded, courseWords) };
  const hasOwnChunks = !isSameData(line.chunks, proposedChunks(line.text_en));
  return {
    ...after,
    chunks: hasOwnChunks ? line.chunks : proposedChunks(after.text_en),
    exercises: exercisesFollowing(line, after),
  };
}
