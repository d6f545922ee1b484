import type { Span } from "@/data/basics";
import type { Exercise, Line, Timing } from "@/data/line";
import type { WordRange } from "@/data/scoring";
import { chunkRange, writtenWords } from "@/rules/writtenWords";
import type { Sound } from "@/services/player/sound";

/** A sound with what is needed to draw it: `spans` has one entry for each written word. */
export type Clip = { sound: Sound; spans: Span[]; peaks: number[]; durationMs: number };

/** Word times are tight, and a cut right on them clips the consonants. */
const CUT_MARGIN_MS = 40;

export const withMargin = ({ start_ms, end_ms }: Span): Span => ({
  start_ms: Math.max(0, start_ms - CUT_MARGIN_MS),
  end_ms: end_ms + CUT_MARGIN_MS,
});

const clipOf = (key: string, { words, peaks, duration_ms }: Timing): Clip => ({
  sound: { key },
  spans: words,
  peaks,
  durationMs: duration_ms,
});

function cut(whole: Clip, { from, to }: WordRange): Clip {
  const spans = whole.spans.slice(from, to);
  if (spans.length === 0) return whole;
  const span = withMargin({ start_ms: spans[0]!.start_ms, end_ms: spans.at(-1)!.end_ms });
  const durationMs = span.end_ms - span.start_ms;
  const bars = whole.peaks.length;
  const peakAt = (ms: number) => whole.peaks[Math.floor((ms / whole.durationMs) * bars)] ?? 0;
  const peaks = whole.peaks.map((_, bar) => peakAt(span.start_ms + (durationMs * bar) / bars));
  return { sound: { ...whole.sound, span }, spans, peaks, durationMs };
}

export const characterClip = (line: Line): Clip =>
  clipOf(line.character_audio_url, line.character_timing);

/** The coach saying the line, or some of its words: their own recording, or a cut from the line's. */
export function coachClip(line: Line, range: WordRange | null = null): Clip {
  const whole = clipOf(line.coach_audio_url, line.coach_timing);
  if (!range) return whole;
  const chunk = line.chunk_clips.find(({ text }) => {
    const own = chunkRange(line.text_en, text);
    return own?.from === range.from && own.to === range.to;
  });
  if (chunk) return clipOf(chunk.audio_url, chunk.timing);
  const word = line.words.find(
    ({ position }) => position === range.from && position === range.to - 1,
  );
  const part = cut(whole, range);
  if (!word?.audio_url) return part;
  return {
    ...part,
    sound: { key: word.audio_url },
    spans: [{ start_ms: 0, end_ms: part.durationMs }],
  };
}

/** An exercise's own recording, or else its line: for a dictation, only the words to be written. */
export function exerciseClip(
  { type, answer, audio_url, audio_timing }: Exercise,
  line: Line,
): Clip {
  if (audio_url) return clipOf(audio_url, audio_timing ?? line.character_timing);
  const range = type === "dictation" ? chunkRange(line.text_en, answer) : null;
  const isPart = range !== null && range.to - range.from < writtenWords(line.text_en).length;
  return isPart ? coachClip(line, range) : characterClip(line);
}

export const wordSound = (line: Line, position: number): Sound =>
  coachClip(line, { from: position, to: position + 1 }).sound;
