import { Asset } from "expo-asset";
import { File } from "expo-file-system";

import { bundledMedia } from "../../../content/built/bundled";
import type { AppAssets } from ".";

/** In a release this only copies the file out of the app's own package. */
async function uri(key: string): Promise<string> {
  const asset = await Asset.fromModule(bundledMedia[key]!).downloadAsync();
  return asset.localUri ?? asset.uri;
}

export const appAssets: AppAssets = {
  has: (key) => key in bundledMedia,
  uri,
  bytes: async (key) => new File(await uri(key)).bytes(),
};
