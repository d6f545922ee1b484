import { readFile } from "node:fs/promises";

import type { Samples } from "@/audio/samples";
import { decodeWav } from "@/audio/wav";

import { inScratch, run } from "../../programs";
import type { Chance } from "../chance";

/** The course's synthetic voices, with their usual pitch in hertz. */
const VOICES = [
  ["slt", 175],
  ["slt", 210],
  ["rms", 105],
  ["rms", 150],
  ["kal16", 110],
  ["awb", 125],
] as const;

/** Says a text in one of the voices, at some pace and pitch. */
export function sayAloud(text: string, chance: Chance): Promise<Samples> {
  const [voice, pitch] = chance.pick(VOICES);
  const manner = [
    `duration_stretch=${chance.between(0.8, 1.3)}`,
    `int_f0_target_mean=${pitch * chance.between(0.85, 1.15)}`,
  ].flatMap((setting) => ["--setf", setting]);
  return inScratch(async (at) => {
    await run("flite", ["-voice", voice, ...manner, "-t", text, "-o", at("said.wav")]);
    return decodeWav(await readFile(at("said.wav")));
  });
}
