import type { WordRange } from "@/data/scoring";

/** A word with its offsets in the line, so that a screen can mark it and keep the punctuation. */
export type WrittenWord = { text: string; start: number; end: number };

export const APOSTROPHES = /['’‘´`ʼ]/g;

// Marks stay inside a word (I'm, R-E-Y-E-S, a.m.) or a number ($4.50, 8:30, 1,000).
const WORD =
  /[$€£#]?[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}]|['’‘´`\-‐‑.](?=[\p{L}\p{N}])|[:,](?=\d))*%?|[&+@]/gu;

/** The words of a line as the learner sees them. Every per-word list follows this split. */
export function writtenWords(text: string): WrittenWord[] {
  return Array.from(text.matchAll(WORD), (match) => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** The form under which two spellings count as one word. */
export const wordKey = (word: string): string =>
  word.normalize("NFC").replace(APOSTROPHES, "'").toLowerCase();

/** Where a chunk lies in its line. The last match wins, as chunks build up from the end. */
export function chunkRange(line: string, chunk: string): WordRange | null {
  const keysOf = (text: string) => writtenWords(text).map((word) => wordKey(word.text));
  const [all, wanted] = [keysOf(line), keysOf(chunk)];
  if (wanted.length === 0) return null;
  for (let from = all.length - wanted.length; from >= 0; from--) {
    if (wanted.every((key, i) => key === all[from + i])) return { from, to: from + wanted.length };
  }
  return null;
}
