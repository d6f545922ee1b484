import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

/** A fault that the developer can mend, shown as one line without a stack trace. */
export class SetupError extends Error {}

const INTERRUPTED = 130;

const cleanups: (() => unknown)[] = [];
let isExiting = false;

/** Cleanups run last first, however the command ends. */
export function onExit(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

async function exit(code: number) {
  if (isExiting) return;
  isExiting = true;
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await Promise.resolve().then(cleanup).catch(console.error);
  }
  process.exit(code);
}

export function abort(error: unknown) {
  // Stopping the stack breaks whatever was still using it, which is no news.
  if (!isExiting) console.error(error instanceof SetupError ? error.message : error);
  void exit(1);
}

/** Runs a command to its exit code, a failure or Ctrl-C, then stops everything it started. */
export function runCommand(command: () => Promise<number>) {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => exit(INTERRUPTED));
  process.on("uncaughtException", abort);
  command().then(exit, abort);
}

export const untilInterrupted = () => new Promise<never>(() => {});

/** A new folder outside the checkout, removed when the command ends. */
export async function temporaryFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), "tu-turno-"));
  onExit(() => rm(folder, { recursive: true, force: true }));
  return folder;
}
