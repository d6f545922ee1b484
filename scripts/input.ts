import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import type { Samples } from "@/audio/samples";
import { decodeWav, NotWavError, wavDurationMs } from "@/audio/wav";

import { CommandError, USER_FOLDER } from "./command";

/** Far longer than any line. Scoring takes about two seconds for each minute. */
const LONGEST_WAV_MINUTES = 2;

/** `line` is absent where the mistake is the whole file's. */
export type Mistake = { file: string; line?: number; cause: string };

const describe = ({ file, line, cause }: Mistake) =>
  `${path.relative(USER_FOLDER, file)}${line ? `:${line}` : ""}: ${cause}`;

/** What is wrong in the files that a command was given. */
export class InputError extends CommandError {
  readonly mistakes: Mistake[];

  constructor(...mistakes: Mistake[]) {
    super(mistakes.map(describe).join("\n"));
    this.mistakes = mistakes;
  }
}

function readBytes(file: string): Buffer {
  if (statSync(file, { throwIfNoEntry: false })?.isFile()) return readFileSync(file);
  throw new InputError({ file, cause: "there is no such file" });
}

export function readText(file: string): string {
  const bytes = readBytes(file);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new InputError({ file, cause: "this is not UTF-8 text; save it as UTF-8" });
  }
}

export function readWav(file: string): Samples {
  const bytes = readBytes(file);
  try {
    if (wavDurationMs(bytes) <= LONGEST_WAV_MINUTES * 60_000) return decodeWav(bytes);
  } catch (error) {
    if (!(error instanceof NotWavError)) throw error;
    throw new InputError({ file, cause: "this is not a PCM or 32-bit float WAV file" });
  }
  throw new InputError({ file, cause: `this is longer than ${LONGEST_WAV_MINUTES} minutes` });
}
