import { FORMAT_VERSION, LEVELS } from "@/data/basics";
import { catalogSchema, type Catalog, type DictionaryEntry } from "@/data/catalog";
import type { Unit } from "@/data/unit";

import { cardIdOf } from "./cards";
import { charactersNamedBy } from "./publishingUnit";

type Ordered = { id: string; order: number };

const byOrder = (a: Ordered, b: Ordered) => a.order - b.order || (a.id < b.id ? -1 : 1);

const latestOfEach = <T extends { id: string }>(records: T[]) => [
  ...new Map(records.map((record) => [record.id, record])).values(),
];

/**
 * Puts units in course order, with only the stories and characters that they use.
 * Where an id is given twice, the later record replaces the earlier.
 */
export function catalogOf(parts: Omit<Catalog, "v">): Catalog {
  const units = latestOfEach(parts.units).sort(
    (a, b) => LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level) || byOrder(a, b),
  );
  const characters = new Map(parts.characters.map((character) => [character.id, character]));
  return catalogSchema.parse({
    v: FORMAT_VERSION,
    stories: latestOfEach(parts.stories)
      .filter((story) => units.some((unit) => unit.story_id === story.id))
      .sort(byOrder),
    characters: [...new Set(units.flatMap(charactersNamedBy))].flatMap(
      (id) => characters.get(id) ?? [],
    ),
    units,
  });
}

/** Keeps the first entry for each word with each gloss. Give it entries in course order. */
export function firstUses(entries: DictionaryEntry[]): DictionaryEntry[] {
  const firsts = new Map<string, DictionaryEntry>();
  for (const entry of entries) {
    const key = cardIdOf(entry);
    if (!firsts.has(key)) firsts.set(key, entry);
  }
  return [...firsts.values()];
}

export const dictionaryEntriesOf = (unit: Unit): DictionaryEntry[] =>
  firstUses(
    unit.lines
      .flatMap((line) => line.words)
      .filter((word) => word.gloss_es.trim() !== "")
      .map(({ id, position, ...word }) => ({ ...word, unit_id: unit.id })),
  );
