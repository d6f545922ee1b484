import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { CommandError } from "./command";

/** Runs a system program with no shell between, and returns what it printed. */
export async function run(
  program: "festival" | "flite" | "praat" | "ffmpeg",
  args: string[],
): Promise<string> {
  try {
    return (await promisify(execFile)(program, args)).stdout;
  } catch (cause) {
    if (!(cause instanceof Error && "code" in cause && cause.code === "ENOENT")) throw cause;
    throw new CommandError(`${program} is not installed; see docs/course.md.`);
  }
}

export const ffmpeg = (args: string[]) =>
  run("ffmpeg", ["-nostdin", "-loglevel", "error", ...args]);

export const praat = (script: string, args: string[]) =>
  run("praat", ["--run", "--no-pref-files", script, ...args]);

/** Lends a temporary folder, as a function that gives the path of a file in it. */
export async function inScratch<Result>(
  work: (at: (name: string) => string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(path.join(tmpdir(), "tu-turno-"));
  try {
    return await work((name) => path.join(folder, name));
  } finally {
    await rm(folder, { recursive: true });
  }
}
