import { getFirestore, type Transaction } from "firebase-admin/firestore";

import { FORMAT_VERSION } from "@/data/basics";
import {
  catalogSchema,
  dictionarySchema,
  type Catalog,
  type DictionaryEntry,
} from "@/data/catalog";
import type { Unit } from "@/data/unit";
import { catalogOf, dictionaryEntriesOf, firstUses } from "@/rules/publishingCatalog";
import { summaryOf } from "@/rules/publishingUnit";

import { collection } from "../collections";

/** A document holds 1 MiB. Firestore counts a little differently from JSON, hence the margin. */
const MAX_JSON_BYTES = 1_000_000;

export type Cast = Pick<Catalog, "stories" | "characters">;

/** The catalog, and each unit's own words, from which the dictionary is put together. */
type PublishedCourse = { catalog: Catalog; entries: Map<string, DictionaryEntry[]> };

/** Every change passes through catalog/course, so editors who publish together take turns. */
export const inCourseTransaction = <T>(change: (transaction: Transaction) => Promise<T>) =>
  getFirestore().runTransaction(change, { maxAttempts: 12 });

export async function readCourse(transaction: Transaction): Promise<PublishedCourse> {
  const stored = await transaction.get(collection("catalog").doc("course"));
  const extracts = await transaction.get(collection("extracts").select("v", "entries"));
  return {
    catalog: stored.exists
      ? catalogSchema.parse(stored.data())
      : catalogOf({ stories: [], characters: [], units: [] }),
    entries: new Map(
      extracts.docs.map((extract) => [extract.id, dictionarySchema.parse(extract.data()).entries]),
    ),
  };
}

/** The course with these units, stories and characters in place of their older copies. */
export const courseWith = (
  { catalog, entries }: PublishedCourse,
  units: Unit[],
  cast: Cast,
): PublishedCourse => ({
  catalog: catalogOf({
    stories: [...catalog.stories, ...cast.stories],
    characters: [...catalog.characters, ...cast.characters],
    units: [...catalog.units, ...units.map(summaryOf)],
  }),
  entries: new Map([
    ...entries,
    ...units.map((unit) => [unit.id, dictionaryEntriesOf(unit)] as const),
  ]),
});

export const courseWithout = (
  { catalog, entries }: PublishedCourse,
  unitId: string,
): PublishedCourse => ({
  catalog: catalogOf({ ...catalog, units: catalog.units.filter((unit) => unit.id !== unitId) }),
  entries,
});

const dictionaryOf = ({ catalog, entries }: PublishedCourse) => ({
  v: FORMAT_VERSION,
  entries: firstUses(catalog.units.flatMap((unit) => entries.get(unit.id) ?? [])),
});

export const fitsItsDocuments = (course: PublishedCourse): boolean =>
  [course.catalog, dictionaryOf(course)].every(
    (page) => Buffer.byteLength(JSON.stringify(page)) <= MAX_JSON_BYTES,
  );

export function writeCourse(transaction: Transaction, course: PublishedCourse): void {
  transaction.set(collection("catalog").doc("course"), course.catalog);
  transaction.set(collection("catalog").doc("dictionary"), dictionaryOf(course));
}

/** A unit's extract spares scoring and later publishes from reading the whole unit. */
export function writeUnit(transaction: Transaction, unit: Unit): void {
  transaction.set(collection("units").doc(unit.id), unit);
  transaction.set(collection("extracts").doc(unit.id), {
    v: FORMAT_VERSION,
    is_free: unit.is_free,
    lines: unit.lines.map(({ id, text_en }) => ({ id, text_en })),
    entries: dictionaryEntriesOf(unit),
  });
}

export function removeUnit(transaction: Transaction, unitId: string): void {
  transaction.delete(collection("units").doc(unitId));
  transaction.delete(collection("extracts").doc(unitId));
}
