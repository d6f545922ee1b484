import { readFile } from "node:fs/promises";
import path from "node:path";
import { gzipSync } from "node:zlib";

import { fromRoot } from "../../dev/stack/environment";
import { temporaryFolder } from "../../dev/stack/lifetime";
import { localProgram, runOrFail } from "../../dev/stack/programs";
import { scriptsIn } from "./leaks";

/** Without settings, the minifier could drop the app behind the check that names a missing one. */
const EXAMPLE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "example-key",
  EXPO_PUBLIC_FIREBASE_APP_ID: "example-app",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "demo-example",
};

export const WEB_LIMIT_KB = 800;

const exportFolder = fromRoot("artifacts/production/app");

/** Exports the production entry, as readable JavaScript with source maps. */
export async function exportApp(platform: "all" | "web") {
  // Metro caches settings with the code. In its usual folder, these could end up in a release.
  const cacheFolder = await temporaryFolder();
  await runOrFail(
    localProgram("expo"),
    [
      "export",
      `--platform=${platform}`,
      "--no-bytecode",
      "--source-maps",
      `--output-dir=${exportFolder}`,
    ],
    { env: { ...process.env, ...EXAMPLE_SETTINGS, TMPDIR: cacheFolder } },
  );
}

export const bundlesFor = (platform: string) =>
  scriptsIn(path.join(exportFolder, "_expo/static/js", platform));

export async function gzippedKilobytes(files: string[]): Promise<number> {
  const sizes = await Promise.all(files.map(async (file) => gzipSync(await readFile(file)).length));
  return Math.ceil(sizes.reduce((sum, size) => sum + size, 0) / 1000);
}
