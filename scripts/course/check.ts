import { existsSync, statSync } from "node:fs";
import path from "node:path";

import { runCommand } from "./command";
import { CONTENT } from "./paths";
import { CourseError } from "./source/mistake";
import { readCourse } from "./source/readCourse";

function fileNamed(argument: string): string {
  // npm runs a script in the project's root, and INIT_CWD is where it was typed.
  const named = path.resolve(process.env.INIT_CWD ?? "", argument);
  const isFolder = statSync(named, { throwIfNoEntry: false })?.isDirectory();
  const file = isFolder ? path.join(named, "unit.yaml") : named;
  if (!existsSync(file)) throw new CourseError([{ file, cause: "there is no such file" }]);
  return file;
}

void runCommand(() => {
  const files = process.argv.slice(2).map(fileNamed);
  // The files directly in content/ are read for every unit anyway.
  const unitFiles = files.filter((file) => path.dirname(file) !== CONTENT);
  const { units } = readCourse(CONTENT, files.length > 0 ? unitFiles : undefined);
  const lines = units.flatMap((unit) => unit.lines);
  console.log(`No mistakes. Units: ${units.length}. Lines: ${lines.length}.`);
});
