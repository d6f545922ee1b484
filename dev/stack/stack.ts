import path from "node:path";

import type { Ports } from "./addresses";

/** One set of emulators with its media server. Development and tests each have their own. */
export interface Stack {
  ports: Ports;
  /** The interface on which the services that the app calls listen. */
  host: string;
  /** Holds its configuration, logs and data. */
  folder: string;
  /** Whether accounts and documents are saved on exit and loaded at the next start. */
  keepsData: boolean;
}

export const mediaFolderOf = (stack: Stack) => path.join(stack.folder, "media");
