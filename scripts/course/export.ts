import { z } from "zod";

import { unitOf } from "@/rules/publishingUnit";

import { readArguments, runCommand } from "../command";
import { readBuiltCourse } from "./builtCourse";
import { CONTENT } from "./paths";

void runCommand(() => {
  readArguments(z.tuple([]), "npm run -s course:export > FILE");
  const { stories, characters, drafts } = readBuiltCourse(CONTENT);
  const units = drafts.map(unitOf);
  const lines = units.flatMap((unit) => unit.lines);
  const tables = {
    stories,
    characters,
    units: units.map(({ lines: _lines, media: _media, ...unit }) => unit),
    lines: lines.map(({ words: _words, exercises: _exercises, ...line }) => line),
    words: lines.flatMap((line) => line.words),
    exercises: lines.flatMap((line) => line.exercises),
  };
  console.log(JSON.stringify(tables));
});
