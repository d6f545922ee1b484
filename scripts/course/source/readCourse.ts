import { readdirSync, statSync } from "node:fs";
import path from "node:path";

import { InputError, type Mistake } from "../../input";
import { castFlaws, unitFlaws, type World } from "./courseFlaws";
import { castSchema, pronunciationsSchema, storiesSchema } from "./courseSchemas";
import { repeats } from "./flaw";
import { strayRecordings } from "./recordings";
import { unitSourceSchema, type UnitSource } from "./unitSchema";
import { readYaml } from "./yamlFile";

export const UNIT_FILE = "unit.yaml";

export type UnitFolder = UnitSource & { folder: string };
export type CourseSource = World & { units: UnitFolder[] };

function readWorld(content: string): World {
  const stories = readYaml(path.join(content, "stories.yaml"), storiesSchema);
  const cast = readYaml(path.join(content, "cast.yaml"), castSchema);
  const pronunciations = readYaml(path.join(content, "pronunciations.yaml"), pronunciationsSchema);
  const world = { stories: stories.value, cast: cast.value, pronunciations: pronunciations.value };
  const mistakes = [
    ...stories.locate(repeats(world.stories, "id")),
    ...cast.locate(castFlaws(world)),
  ];
  if (mistakes.length > 0) throw new InputError(...mistakes);
  return world;
}

/** Every folder counts, so that a misnamed file is reported and its unit not silently dropped. */
function unitFilesOf(content: string): string[] {
  const units = path.join(content, "units");
  return readdirSync(units)
    .sort()
    .filter((name) => !name.startsWith(".") && statSync(path.join(units, name)).isDirectory())
    .map((folder) => path.join(units, folder, UNIT_FILE));
}

/** Throws an InputError that lists the mistakes of all the units at once. */
export function readCourse(content: string, unitFiles = unitFilesOf(content)): CourseSource {
  const world = readWorld(content);
  const units: UnitFolder[] = [];
  const mistakes: Mistake[] = [];
  for (const file of unitFiles) {
    try {
      const { value: unit, locate } = readYaml(file, unitSourceSchema);
      mistakes.push(...locate([...unitFlaws(unit, units, world), ...strayRecordings(file, unit)]));
      units.push({ ...unit, folder: path.dirname(file) });
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      mistakes.push(...error.mistakes);
    }
  }
  if (mistakes.length > 0) throw new InputError(...mistakes);
  return { ...world, units: units.sort((a, b) => a.order - b.order) };
}
