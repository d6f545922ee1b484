import { statSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import { pathArgument, readArguments, runCommand } from "../command";
import { CONTENT } from "./paths";
import { readCourse, UNIT_FILE } from "./source/readCourse";

/** A folder stands for its unit. The files directly in content/ are read for every unit anyway. */
function unitFilesAt(named: string): string[] {
  const stats = statSync(named, { throwIfNoEntry: false });
  if (stats?.isDirectory()) return [path.join(named, UNIT_FILE)];
  return stats && path.dirname(named) === CONTENT ? [] : [named];
}

void runCommand(() => {
  const named = readArguments(z.array(pathArgument), "npm run course:check [FILES]");
  const { units } = readCourse(CONTENT, named.length > 0 ? named.flatMap(unitFilesAt) : undefined);
  const lines = units.flatMap((unit) => unit.lines);
  console.log(`No mistakes. Units: ${units.length}. Lines: ${lines.length}.`);
});
