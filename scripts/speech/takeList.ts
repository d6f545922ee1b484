import { readFileSync } from "node:fs";
import { dirname, resolve } from "node:path";

export type ListedTake = { file: string; text: string; more: string[] };

/** Reads rows of a WAV file's path, a tab and its line. Paths count from the list's folder. */
export function readTakeList(path: string): ListedTake[] {
  const rows = readFileSync(path, "utf8").split(/\r?\n/).filter(Boolean);
  return rows.map((row) => {
    const [file, text, ...more] = row.split("\t");
    if (!file || !text) throw new Error(`${path}: expected a file, a tab and a line in «${row}»`);
    return { file: resolve(dirname(path), file), text, more };
  });
}
