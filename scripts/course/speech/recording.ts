import { readFile } from "node:fs/promises";

import { tidyTake } from "@/audio/conversation";
import { durationMs } from "@/audio/samples";
import { isAudible, MAX_TAKE_MS } from "@/audio/silence";
import { decodeWav, NotWavError } from "@/audio/wav";
import { PASS_MARK } from "@/rules/score";
import { writtenWords } from "@/rules/writtenWords";

import { assessTake } from "../../../functions/src/speech";
import { CourseError } from "../source/mistake";
import type { Take } from "./synthesize";

const refusal = (file: string, cause: string) => new CourseError([{ file, cause }]);

async function samplesOf(file: string) {
  try {
    return decodeWav(await readFile(file));
  } catch (error) {
    throw error instanceof NotWavError ? refusal(file, "this is not a PCM WAV file") : error;
  }
}

/** Makes a person's recording of a line ready, with word times from the app's own recogniser. */
export async function takeFromRecording(file: string, text: string): Promise<Take> {
  const raw = await samplesOf(file);
  const samples = tidyTake(raw);
  if (durationMs(samples) > MAX_TAKE_MS)
    throw refusal(file, `the recording is longer than ${MAX_TAKE_MS / 1000} s`);
  const heard = isAudible(raw) && (await assessTake({ text, samples }));
  if (!heard) throw refusal(file, "the recording is silent or too short");
  if (heard.score < PASS_MARK) throw refusal(file, `the recording does not seem to say "${text}"`);
  const words = writtenWords(text).map((word, i) => {
    const span = heard.words[i]?.span;
    if (!span) throw refusal(file, `the recording leaves out "${word.text}"`);
    return span;
  });
  return { samples, words };
}
