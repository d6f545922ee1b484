import { readFile } from "node:fs/promises";

import { MPEGDecoder } from "mpg123-decoder";

import { resample } from "@/audio/resample";
import type { Samples } from "@/audio/samples";
import { decodeWav } from "@/audio/wav";

/** Reads a built WAV or MP3 with no system program. Throws if it is damaged. */
export async function decodeClip(file: string): Promise<Samples> {
  const bytes = await readFile(file);
  if (file.endsWith(".wav")) return decodeWav(bytes);
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate, samplesDecoded, errors } = decoder.decode(bytes);
  decoder.free();
  if (errors.length > 0 || samplesDecoded === 0) throw new Error(`${file} does not decode`);
  return resample(channelData[0]!, sampleRate);
}
