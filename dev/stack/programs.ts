import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { createWriteStream } from "node:fs";
import { basename } from "node:path";
import { createInterface } from "node:readline";

import { fromRoot } from "./environment";
import { abort, onExit, SetupError } from "./lifetime";

export const localProgram = (name: string) => fromRoot("node_modules/.bin", name);

function startChild(program: string, args: string[], options: SpawnOptions) {
  const child = spawn(program, args, { cwd: fromRoot(), ...options });
  const exitCode = once(child, "exit").then(() => child.exitCode ?? 1);
  onExit(() => {
    child.kill("SIGINT");
    return exitCode;
  });
  return { child, exitCode };
}

/** Runs a program to its end, showing its output, and gives its exit code. */
export const runProgram = (program: string, args: string[], options: SpawnOptions = {}) =>
  startChild(program, args, { stdio: "inherit", ...options }).exitCode;

/** Runs a step that has to succeed, showing only its errors. */
export async function runOrFail(program: string, args: string[], options: SpawnOptions = {}) {
  const { exitCode } = startChild(program, args, {
    stdio: ["ignore", "ignore", "inherit"],
    ...options,
  });
  if ((await exitCode) !== 0) throw new SetupError(`\`${basename(program)} ${args[0]}\` failed.`);
}

interface Service {
  name: string;
  program: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  logFile: string;
  /** The line of output that says it is ready. */
  readyLine: RegExp;
  /** Lines that go to the terminal as well as the log. */
  shownLines: RegExp;
}

/** Starts a program that runs until the command ends. If it stops sooner, so does the command. */
export function startService(service: Service) {
  const { name, program, args, cwd, env, logFile, readyLine, shownLines } = service;
  // Detached, so that it hears of Ctrl-C once: a second signal makes Firebase quit without saving.
  const { child, exitCode } = startChild(program, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ["ignore", "pipe", "pipe"],
  });
  void exitCode.then(() => abort(new SetupError(`${name} stopped: see ${logFile}`)));

  const log = createWriteStream(logFile);
  child.stderr?.pipe(log, { end: false });
  return new Promise<void>((resolve) => {
    createInterface(child.stdout!).on("line", (line) => {
      log.write(`${line}\n`);
      if (shownLines.test(line)) console.log(line);
      if (readyLine.test(line)) resolve();
    });
  });
}
