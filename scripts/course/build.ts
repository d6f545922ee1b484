import { writeFileSync } from "node:fs";
import { availableParallelism } from "node:os";

import PQueue from "p-queue";
import { z } from "zod";

import { readArguments, runCommand } from "../command";
import { assembleCourse } from "./assemble/course";
import { bundledModule, courseJson } from "./assemble/outputs";
import { Shelf } from "./media/shelf";
import { builtPaths, CONTENT } from "./paths";
import { readCourse } from "./source/readCourse";

/** A long build reports and saves this often, so that stopping it loses little. */
const CHECKPOINT = 100;

void runCommand(async () => {
  readArguments(z.tuple([]), "npm run course:build");
  const source = readCourse(CONTENT);
  const queue = new PQueue({ concurrency: availableParallelism() });
  const shelf = new Shelf(CONTENT, (make) => queue.add(make));
  let made = 0;
  queue.on("completed", () => {
    if (++made % CHECKPOINT !== 0) return;
    shelf.saveTimings();
    console.log(`${made} files made, ${queue.size} waiting`);
  });

  try {
    const assembly = await assembleCourse(source, shelf);
    writeFileSync(builtPaths(CONTENT).course, await courseJson(assembly));
    writeFileSync(builtPaths(CONTENT).bundled, bundledModule(assembly));
    console.log(`Units: ${source.units.length}. Files made: ${made}. Removed: ${shelf.sweep()}.`);
  } finally {
    queue.clear();
    shelf.saveTimings();
  }
});
