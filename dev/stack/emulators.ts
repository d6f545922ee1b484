import { copyFile, mkdir, readFile, rm, symlink, writeFile } from "node:fs/promises";
import path from "node:path";

import { bundleFunctions } from "../../scripts/bundleFunctions";
import { emulatorConfig } from "../../test/emulator/config";
import { localUrl, PROJECT_ID } from "./addresses";
import { fromRoot } from "./environment";
import { SetupError, temporaryFolder } from "./lifetime";
import { startService } from "./programs";
import type { Stack } from "./stack";

const bundleIn = (folder: string) => path.join(folder, "functions/lib/index.js");

const bundleDevFunctions = (outfile: string) =>
  bundleFunctions({ entry: fromRoot("dev/functions.ts"), outfile });

/** The CLI reads nothing outside the folder of its firebase.json, so everything is put there. */
async function writeFirebaseProject({ folder, ports, host }: Stack) {
  const inFolder = (file: string) => path.join(folder, file);
  await mkdir(inFolder("functions"), { recursive: true });
  await copyFile(fromRoot("functions/package.json"), inFolder("functions/package.json"));
  await bundleDevFunctions(bundleIn(folder));
  await rm(inFolder("firestore.rules"), { force: true });
  await symlink(fromRoot("firestore.rules"), inFolder("firestore.rules"));
  await writeFile(inFolder("firebase.json"), JSON.stringify(emulatorConfig(ports, host), null, 2));
}

export async function startEmulators(stack: Stack) {
  await writeFirebaseProject(stack);

  // The CLI finds its hub through a temporary file named for the project, which stacks would share.
  const ownTemporaryFolder = await temporaryFolder();

  const logFile = path.join(stack.folder, "emulators.log");
  await startService({
    name: "The Firebase emulators",
    program: "firebase",
    args: [
      "emulators:start",
      "--only=auth,firestore,functions",
      `--project=${PROJECT_ID}`,
      ...(stack.keepsData ? ["--import=saved", "--export-on-exit"] : []),
    ],
    cwd: stack.folder,
    env: {
      TMPDIR: ownTemporaryFolder,
      FUNCTIONS_DISCOVERY_TIMEOUT: "120",
      // Firestore's emulator otherwise spends more time optimising itself than answering.
      JAVA_TOOL_OPTIONS:
        process.env.JAVA_TOOL_OPTIONS ?? "-XX:TieredStopAtLevel=1 -XX:+UseSerialGC",
    },
    logFile,
    readyLine: /All emulators ready/,
    // The Auth emulator prints the link instead of mailing it.
    shownLines: /To reset the password/,
  });

  // The CLI calls itself ready even when the functions threw as they loaded.
  if (!(await readFile(logFile, "utf8")).includes("Loaded functions definitions")) {
    throw new SetupError(`The functions did not load: see ${logFile}`);
  }
}

/** Gives running emulators the functions as they are now. They follow the rules by themselves. */
export async function refreshFunctions({ folder, ports }: Stack) {
  const candidate = bundleIn(path.join(folder, "next"));
  await bundleDevFunctions(candidate);
  const [running, next] = await Promise.all([readFile(bundleIn(folder)), readFile(candidate)]);
  if (running.equals(next)) return;
  await bundleDevFunctions(bundleIn(folder));
  // This request reloads the functions and, unlike the CLI's file watcher, says when it is done.
  await fetch(`${localUrl(ports.hub)}/functions/enableBackgroundTriggers`, { method: "PUT" });
}
