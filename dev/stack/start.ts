import { once } from "node:events";

import { createMediaServer } from "../media/server";
import { startEmulators } from "./emulators";
import { enterLocalEnvironment } from "./environment";
import { requireEmulatorPrograms, requireFreePorts } from "./prerequisites";
import { mediaFolderOf, type Stack } from "./stack";

/** Starts the emulators and the media server, which run until the command ends. */
export async function startStack(stack: Stack) {
  requireEmulatorPrograms();
  await requireFreePorts(stack.ports);
  enterLocalEnvironment(stack.ports);

  console.log("Starting the Firebase emulators…");
  const mediaServer = createMediaServer(mediaFolderOf(stack), stack.ports.app);
  await once(mediaServer.listen(stack.ports.media, stack.host), "listening");
  await startEmulators(stack);
}
