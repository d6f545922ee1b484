import type { Conflict } from "@/data/material";

import { isSameData } from "../merge";

import { authored, isFields, isKeyedList, keyed, pick, type Fields } from "./shape";

/** The record and its parts along a path, outermost first. Null if one of them is gone. */
export function holdersOf(record: unknown, [name, ...rest]: string[]): Fields[] | null {
  if (!isFields(record)) return null;
  if (name === undefined) return [record];
  const inner = isKeyedList(name)
    ? holdersOf(keyed(name, record[name]).get(rest[0]!), rest.slice(1))
    : holdersOf(record[name], rest);
  return inner && [record, ...inner];
}

/** What this window now has in a conflict's fields. */
export const mySide = (record: Fields, { path, theirs }: Conflict): Fields =>
  pick(holdersOf(record, path)?.at(-1) ?? theirs, Object.keys(theirs));

/** Drops the conflicts that later edits have settled, and those listed twice. */
export const stillOpen = (record: Fields, conflicts: Conflict[]): Conflict[] =>
  conflicts.filter(
    (conflict, index) =>
      conflicts.findIndex((other) => isSameData(other, conflict)) === index &&
      !isSameData(authored(mySide(record, conflict)), authored(conflict.theirs)),
  );

export function withTheirs<T extends Fields>(record: T, { path, theirs }: Conflict): T {
  const [name, key, ...deeper] = path;
  if (name === undefined) return { ...record, ...theirs };
  const within = (value: unknown, rest: string[]) =>
    isFields(value) ? withTheirs(value, { path: rest, theirs }) : value;
  const changed = isKeyedList(name)
    ? [...keyed(name, record[name])].map(([own, item]) =>
        own === key ? within(item, deeper) : item,
      )
    : within(record[name], path.slice(1));
  return { ...record, [name]: changed };
}
