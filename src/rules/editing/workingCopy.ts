import type { Conflict, Kind, Material, WorkingCopy } from "@/data/material";
import type { Draft } from "@/data/unit";

import { isSameData } from "../merge";

import { stillOpen, worthAsking } from "./conflicts";
import { withDerivedParts } from "./derived";
import { mergeVersions } from "./threeWay";

type AnyRecord = Material[Kind];

const isDraft = (record: AnyRecord): record is Draft => "lines" in record;

export const isUnsaved = ({ saved, current }: WorkingCopy<unknown>): boolean => saved !== current;

export function workingCopy<T extends AnyRecord>(
  saved: T | null,
  current: T,
  conflicts: Conflict[] = [],
): WorkingCopy<T> {
  return {
    saved,
    current: saved && isSameData(saved, current) ? saved : current,
    conflicts: stillOpen(current, conflicts),
  };
}

const settled = <T extends AnyRecord>(record: T, sources: AnyRecord[]): T =>
  isDraft(record) ? { ...record, ...withDerivedParts(record, sources.filter(isDraft)) } : record;

/** It runs on each keystroke, so it leaves it to the save to notice an edit that was taken back. */
export function edited<T extends AnyRecord>(copy: WorkingCopy<T>, record: T): WorkingCopy<T> {
  if (record === copy.current) return copy;
  const current = settled(record, [copy.current]);
  return { ...copy, current, conflicts: stillOpen(current, copy.conflicts) };
}

/** A line's number follows from its place, so a new one is no edit to that line. */
const unnumbered = <T extends AnyRecord>(record: T): T =>
  isDraft(record)
    ? { ...record, lines: record.lines.map((line) => ({ ...line, order: 0 })) }
    : record;

function mergeRecords<T extends AnyRecord>({ saved, current }: WorkingCopy<T>, theirs: T) {
  if (isSameData(current, saved)) return { merged: theirs, conflicts: [] };
  if (isSameData(theirs, saved)) return { merged: current, conflicts: [] };
  const { merged, conflicts } = mergeVersions({
    base: saved ? unnumbered(saved) : {},
    mine: unnumbered(current),
    theirs: unnumbered(theirs),
  });
  return {
    merged: settled(merged as T, [current, theirs]),
    conflicts: worthAsking(conflicts, merged, theirs),
  };
}

/** This window's unsaved edits, carried over to a newer version of their record. */
export function rebased<T extends AnyRecord>(copy: WorkingCopy<T>, newer: T): WorkingCopy<T> {
  const { merged, conflicts } = mergeRecords(copy, newer);
  return workingCopy(newer, merged, [...copy.conflicts, ...conflicts]);
}

/** The edits that two windows left on one device, as one window's. */
export function combined<T extends AnyRecord>(one: WorkingCopy<T>, other: WorkingCopy<T>) {
  const { current, conflicts } = rebased(other, one.current);
  return workingCopy(one.saved, current, [...one.conflicts, ...conflicts]);
}

/** What to write over `stored`. The server takes a draft only one revision further. */
export function nextVersion<T extends AnyRecord>(record: T, stored: T | null): T {
  if (!stored || record === stored || !isDraft(stored)) return record;
  return { ...record, revision: stored.revision + 1 };
}
