import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { tidyTake } from "@/audio/conversation";
import { durationMs, SAMPLE_RATE, sampleCount, type Samples } from "@/audio/samples";
import { trimSilence } from "@/audio/silence";
import { decodeWav, encodeWav } from "@/audio/wav";
import type { Span } from "@/data/basics";

import { inScratch, praat } from "../../programs";
import type { Voice } from "../source/courseSchemas";
import { say } from "./engine";
import { festivalSlt } from "./festival";
import { flite } from "./flite";
import { melodyOf, type PitchPoint } from "./melody";
import { splitAfter, type ScriptWord } from "./script";

/** How much longer than an engine's own speech each manner is. */
const PACES = { acting: 1.06, teaching: 1.16, single_word: 1.3 };

const SENTENCE_PAUSE_MS = 450;
/** The breath and the release around a sentence, which lie outside an engine's times for it. */
const EDGE_MS = 120;

export type Speech = { script: ScriptWord[]; voice: Voice; pace: keyof typeof PACES };

/** Audio that is ready for the course, with a span for each written word. */
export type Take = { samples: Samples; words: Span[] };

const mapSpan = (span: Span, change: (ms: number) => number): Span => ({
  start_ms: change(span.start_ms),
  end_ms: change(span.end_ms),
});

/** Says the sentences one by one, since the engines leave no time to breathe between them. */
async function sayPlainly({ script, voice, pace }: Speech) {
  // A recogniser understands Festival's slt better than flite's in sentences, but not in lone words.
  const engine = voice.base === "slt" && script.length > 1 ? festivalSlt : flite(voice.base);
  // Raising the formants speeds the audio up by the same ratio.
  const stretch = PACES[pace] * voice.formants;
  const parts: { samples: Samples; at: number }[] = [];
  const phones: Span[] = [];
  for (const sentence of splitAfter(script, ({ pause }) => pause === "sentence")) {
    const said = await say(engine, sentence, stretch);
    const [start, end] = [said.phones[0]!.start_ms, said.phones.at(-1)!.end_ms];
    const from = Math.max(0, start - EDGE_MS);
    const shift = (phones.at(-1)?.end_ms ?? 0) + SENTENCE_PAUSE_MS * voice.formants - start;
    const samples = said.samples.subarray(sampleCount(from), sampleCount(end + EDGE_MS));
    parts.push({ samples, at: sampleCount(from + shift) });
    phones.push(...said.phones.map((span) => mapSpan(span, (ms) => ms + shift)));
  }
  const samples = new Int16Array(sampleCount(phones.at(-1)!.end_ms + SENTENCE_PAUSE_MS));
  for (const part of parts) samples.set(part.samples, part.at);
  return { samples, phones };
}

function reshape(samples: Samples, voice: Voice, melody: PitchPoint[]): Promise<Samples> {
  return inScratch(async (at) => {
    await writeFile(at("plain.wav"), encodeWav(samples));
    await praat(path.join(__dirname, "reshape.praat"), [
      at("plain.wav"),
      at("reshaped.wav"),
      String(Math.round(SAMPLE_RATE * voice.formants)),
      melody.map(([ms]) => ms / 1000).join(" "),
      melody.map(([, semitones]) => voice.pitch * 2 ** (semitones / 12)).join(" "),
    ]);
    return decodeWav(await readFile(at("reshaped.wav")));
  });
}

function wordSpans(script: ScriptWord[], phones: Span[]): Span[] {
  const left = [...phones];
  return script.map(({ said }) => {
    const own = left.splice(0, said.flatMap((part) => part.phones).length);
    return { start_ms: own[0]!.start_ms, end_ms: own.at(-1)!.end_ms };
  });
}

export async function synthesize(speech: Speech): Promise<Take> {
  const { script, voice } = speech;
  const plain = await sayPlainly(speech);
  const phones = plain.phones.map((span) => mapSpan(span, (ms) => ms / voice.formants));
  const voiced = await reshape(plain.samples, voice, melodyOf(script, phones));

  const samples = tidyTake(voiced);
  // Trimming returns a view of the same memory, so its offset tells how much was cut in front.
  const cut = (trimSilence(voiced).byteOffset - voiced.byteOffset) / voiced.BYTES_PER_ELEMENT;
  const cutMs = durationMs(voiced.subarray(0, cut));
  const inTake = (ms: number) => Math.min(durationMs(samples), Math.max(0, Math.round(ms - cutMs)));
  return { samples, words: wordSpans(script, phones).map((span) => mapSpan(span, inTake)) };
}
