import type { Span } from "@/data/basics";

import { isVowel, mainVowelAt } from "../phonetics/phones";
import { splitAfter, type ScriptWord } from "./script";

// The engines are nearly level and never rise, so each phrase gets a tune drawn by rule: small
// steps down over its accents, then a clear fall or rise from the last one.

/** Semitones above the middle of the speaker's range. */
export type PitchPoint = [ms: number, semitones: number];

/** One spoken word, timed. */
type Beat = Pick<ScriptWord, "accent" | "pause" | "tune"> & {
  start: number;
  vowel: Span;
  /** The end of its last sound that carries pitch well. */
  sungEnd: number;
};

const SUNG_CONSONANT = /^(M|N|NG|L|R)$/;
const PEAK = 3;
const STRONG_PEAK = 5;
const STEP_DOWN = 0.7;
const FLOOR = -4.5;
const QUESTION_TOP = 7;
/** The main fall or rise is over in this time, however many syllables follow it. */
const GLIDE_MS = 260;

const within = ({ start_ms, end_ms }: Span, share: number) =>
  start_ms + (end_ms - start_ms) * share;

function beatsOf(script: ScriptWord[], phoneSpans: Span[]): Beat[] {
  const left = [...phoneSpans];
  return script.flatMap(({ said, accent, pause, tune }) =>
    said.map(({ phones }, i) => {
      const spans = left.splice(0, phones.length);
      const lastSung = phones.findLastIndex(
        (phone) => isVowel(phone) || SUNG_CONSONANT.test(phone),
      );
      return {
        accent,
        pause: i === said.length - 1 ? pause : "none",
        tune,
        start: spans[0]!.start_ms,
        vowel: spans[mainVowelAt(phones)] ?? spans[0]!,
        sungEnd: spans.at(lastSung)!.end_ms,
      };
    }),
  );
}

function leadIn(accents: Beat[], height: number): PitchPoint[] {
  return accents.flatMap(({ vowel, accent }, i): PitchPoint[] => {
    const peak = accent === "strong" ? STRONG_PEAK - 1 : Math.max(1, height - i * STEP_DOWN);
    return [
      [vowel.start_ms, peak - 1.5],
      [within(vowel, 0.8), peak],
    ];
  });
}

function glide(from: PitchPoint, to: PitchPoint): PitchPoint[] {
  const [[start, high], [end, low]] = [from, to];
  if (start + GLIDE_MS * 1.25 >= end) return [from, to];
  return [from, [start + GLIDE_MS, high + (low - high) * 0.75], to];
}

function ending(nucleus: Beat, last: Beat, isFinal: boolean): PitchPoint[] {
  const { vowel } = nucleus;
  const approach = vowel.start_ms - 70;
  // With nothing after it, the accented vowel needs most of its length for the glide.
  const turn = within(vowel, last.sungEnd - vowel.end_ms < 120 ? 0.2 : 0.5);
  if (last.tune === "rise") {
    return [[approach, -0.5], ...glide([turn, -1.5], [last.sungEnd, QUESTION_TOP])];
  }
  const peak = nucleus.accent === "strong" || last.tune === "exclaim" ? STRONG_PEAK : PEAK;
  return [[approach, 0.5], ...glide([turn, peak], [last.sungEnd, isFinal ? FLOOR : -1.5])];
}

function phraseMelody(phrase: Beat[], isFinal: boolean): PitchPoint[] {
  const last = phrase.at(-1)!;
  const accents = phrase.filter(({ accent }) => accent !== "none");
  const nucleus = accents.findLast(({ accent }) => accent === "strong") ?? accents.at(-1) ?? last;
  const earlier = accents.filter(({ start }) => start < nucleus.start);
  const isSubdued = nucleus.accent === "strong" || last.tune === "rise";
  return [
    [phrase[0]!.start, 0],
    ...leadIn(earlier, isSubdued ? PEAK / 2 : PEAK),
    ...ending(nucleus, last, isFinal),
  ];
}

/** The pitch of a script whose phones lie at these spans. */
export function melodyOf(script: ScriptWord[], phoneSpans: Span[]): PitchPoint[] {
  const phrases = splitAfter(beatsOf(script, phoneSpans), ({ pause }) => pause !== "none");
  const points = phrases.flatMap((phrase) =>
    phraseMelody(phrase, phrase === phrases.at(-1) || phrase.at(-1)!.pause === "sentence"),
  );
  // Where two accents crowd each other, the approach to the second gives way.
  return points.filter(([ms], i) => points.slice(0, i).every(([earlier]) => earlier < ms));
}
