import { readFile, writeFile } from "node:fs/promises";

import { peaksOf } from "@/audio/loudness";
import { durationMs, type Samples } from "@/audio/samples";
import { encodeWav } from "@/audio/wav";
import type { Timing } from "@/data/line";

import { ffmpeg, inScratch } from "../../programs";
import type { Take } from "../speech/synthesize";
import type { Recipe } from "./shelf";

const BIT_RATES = { mp3: "40k", small_mp3: "32k" };

export type Compression = keyof typeof BIT_RATES;
export type AudioFormat = "wav" | Compression;

export const timingOf = ({ samples, words }: Take): Timing => ({
  duration_ms: durationMs(samples),
  peaks: peaksOf(samples),
  words,
});

/** The bit rate is constant because players seek exactly only in such a file. */
const encodeMp3 = (samples: Samples, bitRate: string) =>
  inScratch(async (at) => {
    await writeFile(at("clip.wav"), encodeWav(samples));
    await ffmpeg(["-i", at("clip.wav"), "-b:a", bitRate, "-id3v2_version", "0", at("clip.mp3")]);
    return readFile(at("clip.mp3"));
  });

export const audioRecipe = (
  format: AudioFormat,
  inputs: unknown[],
  perform: () => Promise<Take>,
): Recipe => ({
  extension: format === "wav" ? "wav" : "mp3",
  inputs: format === "small_mp3" ? [...inputs, format] : inputs,
  async make() {
    const take = await perform();
    const bytes =
      format === "wav" ? encodeWav(take.samples) : await encodeMp3(take.samples, BIT_RATES[format]);
    return { bytes, timing: timingOf(take) };
  },
});
