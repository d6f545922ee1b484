import { Asset } from "expo-asset";

import { Failure } from "@/data/failure";
import { files } from "@/services/files";
import { sharedByKey } from "@/services/sharedByKey";

import { bundledMedia } from "../../../content/built/bundled";
import type { AppAssets } from ".";

function unreachable(error: unknown): never {
  throw new Failure("offline", error);
}

/** A web app's assets lie on its server, so playing them offline takes a copy. */
async function copy(key: string): Promise<string> {
  const path = `assets/${key}`;
  if (await files.exists(path)) return path;
  const response = await fetch(Asset.fromModule(bundledMedia[key]!).uri).catch(unreachable);
  if (!response.ok) throw new Failure("busy");
  await files.write(path, new Uint8Array(await response.arrayBuffer().catch(unreachable)));
  return path;
}

// A second write would revoke the address that the first one is being played from.
const copying = sharedByKey<string>();
const copyOf = (key: string) => copying(key, () => copy(key));

export const appAssets: AppAssets = {
  has: (key) => key in bundledMedia,
  uri: async (key) => files.uri(await copyOf(key)),
  bytes: async (key) => files.readBytes(await copyOf(key)),
};
