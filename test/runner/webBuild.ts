import { createHash } from "node:crypto";
import { once } from "node:events";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { readFile, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import path from "node:path";

import sirv from "sirv";

import { fromRoot } from "../../dev/stack/environment";
import { localProgram, runOrFail } from "../../dev/stack/programs";
import { testStack } from "../emulator/stack";

const INPUTS = [
  "src",
  "dev",
  "assets",
  "content/built",
  "app.config.ts",
  "scripts/metroConfig.js",
  "package.json",
  "package-lock.json",
];
const NOT_BUNDLED = /^(\.|__tests__$|node_modules$)/;

const devProject = fromRoot("dev");
const buildFolder = path.join(devProject, "dist");
const fingerprintFile = path.join(buildFolder, "fingerprint.txt");

function filesAt(location: string): string[] {
  if (location === buildFolder || NOT_BUNDLED.test(path.basename(location))) return [];
  const stats = statSync(location, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [location] : [];
  return readdirSync(location).flatMap((name) => filesAt(path.join(location, name)));
}

function fingerprintInputs(): string {
  const hash = createHash("sha256").update(process.env.EXPO_UNSTABLE_TREE_SHAKING ?? "");
  for (const file of INPUTS.flatMap((input) => filesAt(fromRoot(input)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest("hex");
}

export const exportForWeb = (project: string) =>
  runOrFail(localProgram("expo"), ["export", "--platform=web"], { cwd: project });

export async function serveExport(project: string, port: number) {
  const server = createServer(sirv(path.join(project, "dist"), { single: true, etag: true }));
  await once(server.listen(port, testStack.host), "listening");
  return server;
}

/** Exports the development entry for the web, unless the last export had the same inputs. */
export async function buildWebApp() {
  const fingerprint = fingerprintInputs();
  if (fingerprint === (await readFile(fingerprintFile, "utf8").catch(() => null))) return;

  console.log("Exporting the web app…");
  await rm(fingerprintFile, { force: true });
  await exportForWeb(devProject);
  await writeFile(fingerprintFile, fingerprint);
}

export const serveWebApp = () => serveExport(devProject, testStack.ports.app);
