import { Asset } from "expo-asset";

import { Failure } from "@/data/failure";
import { files } from "@/services/files";
import { sharedByKey } from "@/services/sharedByKey";

import { bundledMedia } from "../../../content/built/bundled";
import type { AppAssets } from ".";

function unreachable(error: unknown): never {
  throw new Failure("offline", error);
}

const pathOf = (key: string) => `assets/${key}`;

/** A web app's assets lie on its server, so playing them offline takes a copy. */
async function copy(key: string): Promise<string> {
  const path = pathOf(key);
  if (await files.exists(path)) return path;
  const response = await fetch(Asset.fromModule(bundledMedia[key]!).uri).catch(unreachable);
  if (!response.ok) throw new Failure("busy");
  await files.write(path, new Uint8Array(await response.arrayBuffer().catch(unreachable)));
  return path;
}

// A second write would revoke the address that the first one is being played from.
const copying = sharedByKey<string>();

const withCopy = <T>(key: string, open: (path: string) => Promise<T>) =>
  open(pathOf(key)).catch(() => copying(key, () => copy(key)).then(open));

export const appAssets: AppAssets = {
  has: (key) => key in bundledMedia,
  uri: (key) => withCopy(key, files.uri),
  bytes: (key) => withCopy(key, files.readBytes),
};
