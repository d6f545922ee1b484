import { build } from "esbuild";

import { dependencies } from "../functions/package.json";

/**
 * Bundles a functions entry with the code that it shares with the app, since only functions/ is
 * deployed. That folder's own dependencies stay outside: Cloud Functions installs them.
 */
export async function bundleFunctions(paths: { entry: string; outfile: string }): Promise<void> {
  await build({
    entryPoints: [paths.entry],
    outfile: paths.outfile,
    bundle: true,
    platform: "node",
    target: "node20",
    external: Object.keys(dependencies),
    sourcemap: true,
    logLevel: "warning",
  });
}
