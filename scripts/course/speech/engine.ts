import { readFile } from "node:fs/promises";

import type { Samples } from "@/audio/samples";
import { decodeWav } from "@/audio/wav";
import type { Span } from "@/data/basics";

import { inScratch } from "../../programs";
import { isLetterName } from "../phonetics/lookUp";
import type { Phone } from "../phonetics/phones";
import type { ScriptWord } from "./script";

/** The phones decide the sound. The spelling only tells an engine which words are small ones. */
export type EngineWord = { spelling: string; phones: string; mark: "" | "," };

/** Writes one sentence to a WAV file, and returns "pau:0.223 ih:0.300 …": where each phone ends. */
export type Engine = (words: EngineWord[], stretch: number, file: string) => Promise<string>;

/** Both engines have their own symbol for the schwa, and know only stressed and unstressed. */
const enginePhone = (phone: Phone) =>
  phone === "AH0" ? "ax0" : phone.toLowerCase().replace("2", "1");

function engineWords({ said, pause }: ScriptWord): EngineWord[] {
  const isSpelled = said.length > 2 && said.every(({ word }) => isLetterName(word));
  return said.map(({ word, phones }, i) => ({
    spelling: word.toLowerCase().replace(/[^a-z]/g, "") || "word",
    phones: phones.map(enginePhone).join(" "),
    mark: (i === said.length - 1 ? pause === "comma" : isSpelled) ? "," : "",
  }));
}

function phoneSpans(printed: string): Span[] {
  const segments = Array.from(printed.matchAll(/(\w+):([\d.]+)/g), ([, name, seconds]) => ({
    name,
    end_ms: Number(seconds) * 1000,
  }));
  return segments.flatMap(({ name, end_ms }, i) =>
    name === "pau" ? [] : { start_ms: segments[i - 1]?.end_ms ?? 0, end_ms },
  );
}

/** Says one sentence, and tells where each of its phones lies. */
export function say(
  engine: Engine,
  sentence: ScriptWord[],
  stretch: number,
): Promise<{ samples: Samples; phones: Span[] }> {
  return inScratch(async (at) => {
    const words = sentence.flatMap(engineWords);
    const printed = await engine(words, stretch, at("said.wav"));
    const phones = phoneSpans(printed);
    const wanted = words.flatMap((word) => word.phones.split(" "));
    if (phones.length !== wanted.length) throw new Error(`Asked for ${wanted}, but got ${printed}`);
    return { samples: decodeWav(await readFile(at("said.wav"))), phones };
  });
}
