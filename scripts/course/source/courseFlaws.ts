import type { Cast, Pronunciations, StorySource } from "./courseSchemas";
import { repeats, under, type Flaw, type Path } from "./flaw";
import { lineFlaws, unsayable } from "./lineFlaws";
import { speakersOf, type UnitSource } from "./unitSchema";

/** What every unit refers to. */
export type World = { stories: StorySource[]; cast: Cast; pronunciations: Pronunciations };

function* unknownStory(story: string, { stories }: World): Iterable<Flaw> {
  if (stories.some(({ id }) => id === story)) return;
  yield { at: ["story"], cause: `the story "${story}" is not in stories.yaml` };
}

export function* castFlaws(world: World): Iterable<Flaw> {
  for (const [id, { story, sample }] of Object.entries(world.cast.characters)) {
    // The app finds the portraits of both by id.
    if (Object.hasOwn(world.cast.coaches, id))
      yield { at: ["characters", id], cause: `a coach has the id "${id}"` };
    yield* under(["characters", id], unknownStory(story, world));
    yield* under(["characters", id, "sample"], unsayable(sample, world.pronunciations));
  }
}

function* peopleNamedIn(unit: UnitSource): Iterable<[id: string, at: Path]> {
  for (const [i, line] of unit.lines.entries()) yield [line.speaker, ["lines", i, "speaker"]];
  for (const id of Object.keys(unit.facts)) yield [id, ["facts", id]];
  for (const [id, others] of Object.entries(unit.relations)) {
    yield [id, ["relations", id]];
    for (const other of Object.keys(others)) yield [other, ["relations", id, other]];
  }
}

export function* unitFlaws(unit: UnitSource, earlier: UnitSource[], world: World): Iterable<Flaw> {
  yield* unknownStory(unit.story, world);
  for (const key of ["id", "order"] as const) {
    const twin = earlier.find((other) => other[key] === unit[key]);
    if (twin) yield { at: [key], cause: `the unit "${twin.title_en}" has the same ${key}` };
  }
  for (const [id, at] of peopleNamedIn(unit)) {
    if (!Object.hasOwn(world.cast.characters, id))
      yield { at, cause: `"${id}" is not in cast.yaml` };
  }
  yield* under(["lines"], repeats(unit.lines, "id"));
  const context = { speakers: speakersOf(unit), pronunciations: world.pronunciations };
  for (const [i, line] of unit.lines.entries())
    yield* under(["lines", i], lineFlaws(line, context));
}
