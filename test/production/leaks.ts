import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { LOGIN_DOMAIN, LOGIN_PASSWORD } from "../../dev/seed/logins";
import { PROJECT_ID } from "../../dev/stack/addresses";

const DEVELOPMENT_FILE = /^[./]*(dev|test)\/|\/__tests__\//;
const DEVELOPMENT_VALUES = [LOGIN_DOMAIN, LOGIN_PASSWORD, PROJECT_ID];

/** Looked for only in our own sources, since Firebase's SDKs carry their support for emulators. */
const EMULATOR_ADDRESS = /127\.0\.0\.1|10\.0\.2\.2|localhost|connect\w+Emulator|_EMULATOR/;

function leaksInSources(map: { sources: string[]; sourcesContent: (string | null)[] }): string[] {
  const own = map.sources
    .map((file, index) => ({ file, text: map.sourcesContent[index] ?? "" }))
    .filter(({ file }) => !file.includes("node_modules/"));
  if (!own.some(({ file }) => /(^|\/)src\//.test(file)))
    return ["its source map lists nothing of src/"];

  return own.flatMap(({ file, text }) => {
    if (DEVELOPMENT_FILE.test(file)) return [`holds ${file}`];
    const address = text.match(EMULATOR_ADDRESS)?.[0];
    return address ? [`holds "${address}" from ${file}`] : [];
  });
}

export async function scriptsIn(folder: string): Promise<string[]> {
  const files = await readdir(folder, { recursive: true });
  return files.filter((file) => file.endsWith(".js")).map((file) => path.join(folder, file));
}

/** Whatever a bundle holds that is meant for development. Its source map must lie beside it. */
export async function leaksIn(bundle: string): Promise<string[]> {
  const code = await readFile(bundle, "utf8");
  const map = JSON.parse(await readFile(`${bundle}.map`, "utf8"));
  const values = DEVELOPMENT_VALUES.filter((value) => code.includes(value));
  return [...leaksInSources(map), ...values.map((value) => `holds "${value}"`)];
}
