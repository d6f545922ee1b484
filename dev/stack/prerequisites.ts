import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";

import { LOOPBACK, type Ports } from "./addresses";
import { SetupError } from "./lifetime";

export const findOnPath = (program: string): string | undefined =>
  (process.env.PATH ?? "")
    .split(path.delimiter)
    .map((folder) => path.join(folder, program))
    .find((candidate) => existsSync(candidate));

export function requireEmulatorPrograms() {
  // macOS has a `java` on PATH even without Java, so it has to be run.
  if (spawnSync("java", ["-version"]).status !== 0) {
    throw new SetupError("Java is missing: install version 11 or later for Firestore's emulator.");
  }
  if (!findOnPath("firebase")) {
    throw new SetupError("The Firebase CLI is missing: run `npm install -g firebase-tools@14`.");
  }
}

export async function requireFreePorts(ports: Ports) {
  for (const [name, port] of Object.entries(ports)) {
    const probe = createServer().listen(port, LOOPBACK);
    await once(probe, "listening").catch(() => {
      throw new SetupError(`Port ${port} (${name}) is taken: free it, or set TU_TURNO_PORT_BASE.`);
    });
    await once(probe.close(), "close");
  }
}
