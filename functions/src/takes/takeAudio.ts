import { HttpsError } from "firebase-functions/https";

import type { Samples } from "@/audio/samples";
import { decodeWav, NotWavError, wavDurationMs } from "@/audio/wav";

/** The app stops at 15 s; a recorder may run a little over. */
const MAX_SECONDS = 16;
/** Room for that long in 16-bit stereo at 48 kHz. */
const MAX_BASE64_LENGTH = 4 * 1024 * 1024;

const refusal = () =>
  new HttpsError("invalid-argument", `A take is a WAV of at most ${MAX_SECONDS} s and 3 MiB.`);

export function samplesOfTake(wavBase64: string): Samples {
  if (wavBase64.length > MAX_BASE64_LENGTH) throw refusal();
  const bytes = Buffer.from(wavBase64, "base64");
  try {
    if (wavDurationMs(bytes) > MAX_SECONDS * 1000) throw refusal();
    return decodeWav(bytes);
  } catch (error) {
    throw error instanceof NotWavError ? refusal() : error;
  }
}
