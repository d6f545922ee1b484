import { dirname, resolve } from "node:path";

import { writtenWords } from "@/rules/writtenWords";

import { InputError, readText } from "../input";

export type ListedTake = { file: string; text: string };

/** Spreadsheets may quote a cell, and Windows quotes a copied path. */
const unquoted = (cell: string) => cell.trim().replace(/^"(.*)"$/, "$1");

/** Reads rows of a WAV file's path, a tab and its line. Paths count from the list's folder. */
export function readTakeList(list: string): ListedTake[] {
  const rows = readText(list).split(/\r\n?|\n/);
  const takes = rows.flatMap((row, i) => {
    if (row.trim() === "") return [];
    const [file, text = ""] = row.split("\t").map(unquoted);
    if (file && writtenWords(text).length > 0) return { file: resolve(dirname(list), file), text };
    const cause = "expected a WAV file's path, a tab and the line";
    throw new InputError({ file: list, line: i + 1, cause });
  });
  if (takes.length === 0) throw new InputError({ file: list, cause: "the list is empty" });
  return takes;
}
