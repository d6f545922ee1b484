import type { MediaKey, Span } from "@/data/basics";
import type { DraftLine } from "@/data/line";
import type { TakeScore } from "@/data/scoring";

import { PASS_MARK } from "../score";
import { writtenWords } from "../writtenWords";

import { VOICES, wordingOf, type Voice } from "./derived";

/** The words of `text` that were not heard in a recording. None, if it only says more. */
export type Mismatch = { text: string; missed: string[] };

export function mismatchOf(text: string, heard: TakeScore | null): Mismatch | null {
  const missed = writtenWords(text)
    .filter((_, index) => (heard?.words[index]?.mark ?? "missed") === "missed")
    .map((word) => word.text);
  return missed.length === 0 && (heard?.score ?? 0) >= PASS_MARK ? null : { text, missed };
}

/** Shares a stretch of time among words by their lengths. */
function spread(words: string[], from: number, to: number): Span[] {
  const total = words.join("").length;
  const timeAfter = (count: number) =>
    Math.round(from + ((to - from) * words.slice(0, count).join("").length) / total);
  return words.map((_, index) => ({ start_ms: timeAfter(index), end_ms: timeAfter(index + 1) }));
}

/** One span for each written word. Those that were not heard share the gap between their neighbours. */
export function wordSpans(text: string, durationMs: number, heard: (Span | null)[]): Span[] {
  const words = writtenWords(text).map((word) => word.text);
  const spans: Span[] = [];
  const fillUpTo = (count: number, ms: number) => {
    const from = spans.at(-1)?.end_ms ?? 0;
    spans.push(...spread(words.slice(spans.length, count), from, Math.max(from, ms)));
  };
  words.forEach((_, index) => {
    const span = heard[index];
    if (!span) return;
    fillUpTo(index, span.start_ms);
    spans.push(span);
  });
  fillUpTo(words.length, durationMs);
  return spans;
}

/** The line's recordings that lack a time for each of its words. */
export function untimedAudioOf(line: DraftLine): MediaKey[] {
  const count = writtenWords(line.text_en).length;
  const untimed = VOICES.filter((voice) => line[`${voice}_timing`]?.words.length !== count);
  return [...new Set(untimed.flatMap((voice) => line[`${voice}_audio_url`] ?? []))];
}

export function withWordTimes(line: DraftLine, key: MediaKey, heard: TakeScore | null): DraftLine {
  const spans = heard?.words.map((word) => word.span) ?? [];
  const timed = (voice: Voice) => {
    const timing = line[`${voice}_timing`];
    if (!timing || line[`${voice}_audio_url`] !== key) return timing;
    return { ...timing, words: wordSpans(line.text_en, timing.duration_ms, spans) };
  };
  return { ...line, coach_timing: timed("coach"), character_timing: timed("character") };
}

/** What was found amiss in a line's recording, unless the line has been reworded since. */
export function standingMismatch(
  line: DraftLine,
  voice: Voice,
  byKey: Record<string, Mismatch | null>,
): Mismatch | null {
  const mismatch = byKey[line[`${voice}_audio_url`] ?? ""];
  return mismatch && wordingOf(mismatch.text) === wordingOf(line.text_en) ? mismatch : null;
}
