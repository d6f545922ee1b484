import { tmpdir } from "node:os";
import path from "node:path";

import { diskFiles } from "./diskFiles";
import { createDevMediaStore } from "./store";

/** The functions' file area. Each stack gives them a temporary folder of its own. */
const files = diskFiles(path.join(tmpdir(), "functions-files"));

// The CLI first loads the functions without the environment, only to list them.
export const mediaStore = createDevMediaStore(files, process.env.TU_TURNO_MEDIA_URL ?? "");
