import { tidyTake } from "@/audio/conversation";
import { durationMs } from "@/audio/samples";
import { isAudible, MAX_TAKE_MS } from "@/audio/silence";
import { PASS_MARK } from "@/rules/score";
import { writtenWords } from "@/rules/writtenWords";

import { assessTake } from "../../../functions/src/speech";
import { InputError, readWav } from "../../input";
import type { Take } from "./synthesize";

/** Makes a person's recording of a line ready, with word times from the app's own recogniser. */
export async function takeFromRecording(file: string, text: string): Promise<Take> {
  const refusal = (cause: string) => new InputError({ file, cause: `the recording ${cause}` });
  const raw = readWav(file);
  const samples = tidyTake(raw);
  if (durationMs(samples) > MAX_TAKE_MS) throw refusal(`is longer than ${MAX_TAKE_MS / 1000} s`);
  const heard = isAudible(raw) && (await assessTake({ text, samples }));
  if (!heard) throw refusal("is silent or too short");
  if (heard.score < PASS_MARK) throw refusal(`does not seem to say "${text}"`);
  const words = writtenWords(text).map((word, i) => {
    const span = heard.words[i]?.span;
    if (!span) throw refusal(`leaves out "${word.text}"`);
    return span;
  });
  return { samples, words };
}
