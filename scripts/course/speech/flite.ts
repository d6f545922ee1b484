import { readFile } from "node:fs/promises";

import type { Samples } from "@/audio/samples";
import { decodeWav } from "@/audio/wav";
import type { Span } from "@/data/basics";

import { isLetterName, type Said } from "../phonetics/lookUp";
import type { Phone } from "../phonetics/phones";
import { inScratch, run } from "../programs";
import type { Voice } from "../source/courseSchemas";
import type { ScriptWord } from "./script";

/** flite has its own symbol for the schwa, and knows only stressed and unstressed. */
const flitePhone = (phone: Phone) =>
  phone === "AH0" ? "ax0" : phone.toLowerCase().replace("2", "1");

/** The spelling only tells flite which words are small ones; the phones decide the sound. */
const tagged = ({ word, phones }: Said, mark: string) =>
  `<phoneme ph="${phones.map(flitePhone).join(" ")}">${word.replace(/\W/g, "") || "word"}${mark}</phoneme>`;

function ssmlOf({ said, pause }: ScriptWord): string {
  const isSpelled = said.length > 2 && said.every(({ word }) => isLetterName(word));
  const pausesAfter = (part: Said) => (part === said.at(-1) ? pause === "comma" : isSpelled);
  return said.map((part) => tagged(part, pausesAfter(part) ? "," : "")).join(" ");
}

/** Reads "pau:0.223 ih:0.300 …", which gives each segment's end in seconds. */
function phoneSpans(printed: string): Span[] {
  const segments = Array.from(printed.matchAll(/(\w+):([\d.]+)/g), ([, name, end]) => ({
    name,
    end_ms: Number(end) * 1000,
  }));
  return segments.flatMap(({ name, end_ms }, i) =>
    name === "pau" ? [] : { start_ms: segments[i - 1]?.end_ms ?? 0, end_ms },
  );
}

/** Says one sentence, and tells where each of its phones lies. */
export function sayWithFlite(
  sentence: ScriptWord[],
  voice: Voice["base"],
  stretch: number,
): Promise<{ samples: Samples; phones: Span[] }> {
  return inScratch(async (at) => {
    const ssml = sentence.map(ssmlOf).join(" ");
    const options = ["-voice", voice, "--setf", `duration_stretch=${stretch}`, "-psdur", "-ssml"];
    const phones = phoneSpans(await run("flite", [...options, "-t", ssml, "-o", at("said.wav")]));
    const wanted = sentence.flatMap(({ said }) => said).flatMap((part) => part.phones);
    if (phones.length !== wanted.length) throw new Error(`flite said other phones than ${ssml}`);
    return { samples: decodeWav(await readFile(at("said.wav"))), phones };
  });
}
