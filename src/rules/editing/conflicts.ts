import type { DraftLine, Exercise } from "@/data/line";
import type { Conflict } from "@/data/material";

import { isSameData } from "../merge";

import { hasProposedChunks, isProposedDictation, withText } from "./lineText";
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

/** Where two windows word a line differently, a pick of its text settles all that follows it. */
export const worthAsking = (conflicts: Conflict[], merged: Fields, theirs: Fields): Conflict[] =>
  conflicts.flatMap((conflict) => {
    const holdersIn = (record: Fields) =>
      holdersOf(record, conflict.path) as [Fields, DraftLine?, Exercise?];
    const [, line, exercise] = holdersIn(theirs);
    if (!line || line.text_en === holdersIn(merged)[1]?.text_en) return conflict;
    if ("text_en" in conflict.theirs) return { ...conflict, words: line.words };
    const isProposal =
      ("chunks" in conflict.theirs && hasProposedChunks(line)) ||
      ("answer" in conflict.theirs && exercise && isProposedDictation(exercise, line));
    return isProposal ? [] : conflict;
  });

function withFieldsOf(holder: Fields, { theirs, words }: Conflict): Fields {
  if (typeof theirs.text_en !== "string") return { ...holder, ...theirs };
  return withText(holder as DraftLine, theirs.text_en, [], words);
}

export function withTheirs<T extends Fields>(record: T, conflict: Conflict): T {
  const { path } = conflict;
  const [name, key, ...deeper] = path;
  if (name === undefined) return withFieldsOf(record, conflict) as T;
  const within = (value: unknown, rest: string[]) =>
    isFields(value) ? withTheirs(value, { ...conflict, path: rest }) : value;
  const changed = isKeyedList(name)
    ? [...keyed(name, record[name])].map(([own, item]) =>
        own === key ? within(item, deeper) : item,
      )
    : within(record[name], path.slice(1));
  return { ...record, [name]: changed };
}
