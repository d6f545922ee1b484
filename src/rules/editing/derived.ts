import type { DraftLine, Timing } from "@/data/line";
import type { Draft } from "@/data/unit";

import { wordKey, writtenWords } from "../writtenWords";

import { wordsOfLine } from "./lineText";

export const VOICES = ["coach", "character"] as const;
export type Voice = (typeof VOICES)[number];

/** Equal for two texts that differ only in capitals and punctuation. */
export const wordingOf = (text: string): string =>
  writtenWords(text)
    .map((word) => wordKey(word.text))
    .join(" ");

/** All that the dialogue's audio is made from. */
export const dialogueRecipeOf = ({ lines }: Pick<Draft, "lines">): string =>
  lines.map((line) => `${line.character_audio_url} ${line.caption_es !== ""}`).join();

/** Word times hold only for the words they were measured on. Without them, new ones are due. */
function timingOf(line: DraftLine, voice: Voice, earlier: DraftLine[]): Timing | null {
  const timing = line[`${voice}_timing`];
  const url = `${voice}_audio_url` as const;
  const sameAudio = earlier.filter((each) => each[url] === line[url]);
  if (!timing || sameAudio.length === 0) return timing;
  const isReworded = sameAudio.some((each) => wordingOf(each.text_en) !== wordingOf(line.text_en));
  return isReworded ? { ...timing, words: [] } : timing;
}

function settledLine(line: DraftLine, order: number, earlier: DraftLine[]): DraftLine {
  if (line.order === order && earlier.includes(line)) return line;
  return {
    ...line,
    order,
    words: wordsOfLine(line, []),
    coach_timing: timingOf(line, "coach", earlier),
    character_timing: timingOf(line, "character", earlier),
  };
}

/** Brings what the app works out into step with a draft that was edited or merged from `sources`. */
export function withDerivedParts(draft: Draft, sources: Draft[]): Draft {
  const earlierLines = sources.flatMap((source) => source.lines);
  const outdated = sources
    .filter((source) => dialogueRecipeOf(source) !== dialogueRecipeOf(draft))
    .map((source) => source.dialogue_audio_url);
  const isOutdated = outdated.includes(draft.dialogue_audio_url);
  return {
    ...draft,
    ...(isOutdated && { dialogue_audio_url: null, dialogue_times: [] }),
    lines: draft.lines.map((line, index) => {
      const earlier = earlierLines.filter(({ id }) => id === line.id);
      return settledLine(line, index + 1, earlier);
    }),
  };
}
