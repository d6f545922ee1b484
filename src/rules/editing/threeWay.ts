import type { Conflict } from "@/data/material";

import { isSameData } from "../merge";

import { authored, groupsOf, isFields, isKeyedList, keyed, pick, type Fields } from "./shape";

/** One record as it was last saved, as this window has it, and as another window has it. */
type Versions<T> = { base: T; mine: T; theirs: T };

type Walk = { path: string[]; conflicts: Conflict[] };

const each = <A, B>({ base, mine, theirs }: Versions<A>, get: (version: A) => B): Versions<B> => ({
  base: get(base),
  mine: get(mine),
  theirs: get(theirs),
});

const into = (walk: Walk, step: string): Walk => ({ ...walk, path: [...walk.path, step] });
const asFields = (value: unknown) => (isFields(value) ? value : {});
const saysTheSame = (a: unknown, b: unknown) => a === b || isSameData(authored(a), authored(b));

/** The longer text, where both were typed on from the base and one merely got further. */
function furthestTyped({ base = "", mine, theirs }: Versions<unknown>): string | undefined {
  if (typeof base !== "string" || typeof mine !== "string" || typeof theirs !== "string") return;
  const [shorter, longer] = mine.length < theirs.length ? [mine, theirs] : [theirs, mine];
  return shorter.startsWith(base) && longer.startsWith(shorter) ? longer : undefined;
}

/** The order of whoever moved something, with the other's additions where they put them. */
function mergedOrder({ base, mine, theirs }: Versions<string[]>): string[] {
  const shared = (keys: string[], others: string[]) => keys.filter((key) => others.includes(key));
  const hasMoved = !isSameData(shared(mine, base), shared(base, mine));
  const [order, other] = hasMoved ? [[...mine], theirs] : [[...theirs], mine];
  let place = 0;
  for (const key of other) {
    if (!order.includes(key)) order.splice(place, 0, key);
    place = order.indexOf(key) + 1;
  }
  return order;
}

function mergeList(lists: Versions<Map<string, unknown>>, walk: Walk): unknown[] {
  return mergedOrder(each(lists, (list) => [...list.keys()])).flatMap((key) => {
    const item = each(lists, (list) => list.get(key));
    if (item.mine === undefined || item.theirs === undefined) {
      // What one window removed stays if the other has worked on it.
      const survivor = item.mine ?? item.theirs;
      return saysTheSame(survivor, item.base) ? [] : [survivor];
    }
    return [isFields(item.mine) ? mergeFields(each(item, asFields), into(walk, key)) : item.mine];
  });
}

function mergeGroup(names: string[], group: Versions<Fields>, walk: Walk): Fields {
  const { base, mine, theirs } = group;
  if (isSameData(mine, base)) return theirs;
  if (saysTheSame(theirs, base) || saysTheSame(theirs, mine)) return mine;
  if (saysTheSame(mine, base)) return theirs;

  const [name = "", ...companions] = names;
  const values = each(group, (fields) => fields[name]);
  if (isKeyedList(name)) {
    const lists = each(values, (list) => keyed(name, list));
    return { [name]: mergeList(lists, into(walk, name)) };
  }
  if (isFields(values.mine)) {
    return { [name]: mergeFields(each(values, asFields), into(walk, name)) };
  }
  const typed = companions.length === 0 ? furthestTyped(values) : undefined;
  if (typed !== undefined) return { [name]: typed };
  walk.conflicts.push({ path: walk.path, theirs });
  return mine;
}

function mergeFields(versions: Versions<Fields>, walk: Walk): Fields {
  const merged: Fields = {};
  for (const names of groupsOf({ ...versions.mine, ...versions.theirs })) {
    const group = each(versions, (fields) => pick(fields, names));
    Object.assign(merged, mergeGroup(names, group, walk));
  }
  return merged;
}

/** Takes each window's changes. Where both changed one field, mine stands and theirs is listed. */
export function mergeVersions(versions: Versions<Fields>) {
  const conflicts: Conflict[] = [];
  return { merged: mergeFields(versions, { path: [], conflicts }), conflicts };
}
