import { existsSync } from "node:fs";
import { rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { localUrl } from "../../dev/stack/addresses";
import { refreshFunctions } from "../../dev/stack/emulators";
import { onExit, untilInterrupted } from "../../dev/stack/lifetime";
import { startStack } from "../../dev/stack/start";
import { testStack } from "../emulator/stack";
import { eraseData } from "../support/emulators";

const { ports, folder } = testStack;
const keptMarker = path.join(folder, "kept");

let started: Promise<void> | undefined;

async function startOrReuse() {
  const isKept = existsSync(keptMarker) && (await fetch(localUrl(ports.hub)).catch(() => null));
  await (isKept ? refreshFunctions(testStack) : startStack(testStack));
}

/** Gives a suite running emulators with nothing left over from the one before. */
export async function prepareStack() {
  await (started ??= startOrReuse());
  await eraseData();
}

/** Keeps a stack up, so that later test runs from this checkout need not start one. */
export async function keepStack() {
  await startStack(testStack);
  await writeFile(keptMarker, "");
  onExit(() => rm(keptMarker));
  console.log(`The test stack is up (process ${process.pid}). Ctrl-C stops it.`);
  return untilInterrupted();
}
