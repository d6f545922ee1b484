import type { Span } from "@/data/basics";
import type { HeardWord, TakeScore } from "@/data/scoring";
import { scoreTranscript } from "@/rules/score";

import { framesOfSound, type Gap } from "./gaps";
import type { MarkedWord } from "./marks";
import { FRAME_MS } from "./network/melBands";
import { sum } from "./sums";

/** Stands in the transcript for speech that is none of the line's words. */
const FILLER = "xxx";
const LEFT_OUT = { mark: "missed", slip: null, span: null, need: 3 } as const;

/** Frames of other speech that count as one word. An «eh» is not other speech. */
const WORD_FRAMES = 35;
const extraWordsIn = (gap: Gap) => Math.floor(framesOfSound(gap, "speech") / WORD_FRAMES);

/** Written words that were run into one spoken word share its time equally. */
function spanOf(parts: MarkedWord[], position: number, startMs: number): Span {
  const { from, wording } = parts[0]!;
  const share = (parts.at(-1)!.to - from) / (wording.to - wording.from);
  const edge = (at: number) =>
    Math.round(startMs + (from + (at - wording.from) * share) * FRAME_MS);
  return { start_ms: edge(position), end_ms: edge(position + 1) };
}

/** A written word is as good as the worst of the words that it is spoken as. */
function heardAt(position: number, words: MarkedWord[], startMs: number) {
  const parts = words.filter(({ wording }) => wording.from <= position && position < wording.to);
  if (parts.length === 0) return LEFT_OUT;
  const { mark, slip, need } = parts.reduce((a, b) => (b.need > a.need ? b : a));
  return { mark, slip, need, span: spanOf(parts, position, startMs) };
}

function transcriptOf(written: string[], heard: HeardWord[], words: MarkedWord[], gaps: Gap[]) {
  const fillersBefore = (position: number) => {
    const here = gaps.filter((_, i) => (words[i - 1]?.wording.to ?? 0) === position);
    return Array<string>(sum(here.map(extraWordsIn))).fill(FILLER);
  };
  const said = heard.flatMap(({ mark, span }, i) => [
    ...(span ? [mark === "missed" ? FILLER : written[i]!] : []),
    ...fillersBefore(i + 1),
  ]);
  return [...fillersBefore(0), ...said].join(" ");
}

/** `startMs` is where frame 0 lies in the take. */
export function takeScoreOf(
  written: string[],
  { words, gaps }: { words: MarkedWord[]; gaps: Gap[] },
  startMs: number,
): TakeScore {
  const heard = written.map((_, position) => heardAt(position, words, startMs));
  const transcript = transcriptOf(written, heard, words, gaps);
  const needs = heard.map(({ need }) => need);
  return {
    score: scoreTranscript(written.join(" "), transcript).score,
    transcript,
    words: heard.map(({ mark, slip, span }) => ({ mark, slip, span })),
    weakest: sum(needs) > 0 ? needs.indexOf(Math.max(...needs)) : null,
  };
}
