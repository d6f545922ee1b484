// Remakes the tests' synthetic recordings. It needs flite, espeak-ng and ffmpeg.
import { execFileSync } from "node:child_process";
import { mkdirSync, rmSync } from "node:fs";

import { ffmpeg, inScratch } from "../../scripts/programs";
import { ENGLISH, recordingFile, RECORDINGS, TRANSLATED } from "./recordings";

rmSync(RECORDINGS, { recursive: true, force: true });
mkdirSync(RECORDINGS);

void inScratch(async (at) => {
  const wav = at("said.wav");
  const keepAs = (said: string) =>
    ffmpeg(["-i", wav, "-ar", "16000", "-b:a", "40k", "-bitexact", recordingFile(said)]);
  for (const said of ENGLISH) {
    execFileSync("flite", ["-voice", "rms", "-t", said, "-o", wav]);
    await keepAs(said);
  }
  for (const said of Object.values(TRANSLATED)) {
    execFileSync("espeak-ng", ["-v", "es-419", "-s", "150", "-w", wav, said]);
    await keepAs(said);
  }
});
