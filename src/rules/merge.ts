import type { Flashcard, LineProgress, Performance, User } from "@/data/learner";
import type { DataOf, LearnerRecord, RecordKind } from "@/data/records";

import { higherLevel } from "./level";
import { withExercisesPassed, withScore } from "./mastery";
import { streakFields } from "./streak";
import { union } from "./union";

// Each merge gives the same result in any order and however often it is repeated. That is what
// lets a device resend a change, or hear of one twice, without harm.

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null;

export function isSameData(a: unknown, b: unknown): boolean {
  if (a === b || !isObject(a) || !isObject(b)) return a === b;
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => isSameData(a[key], b[key]));
}

const sortedKeys = (_key: string, value: unknown): unknown =>
  isObject(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

const canonical = (value: unknown): string => JSON.stringify(value, sortedKeys);

/** The one that ranks higher. A tie goes by content, so that every device breaks it alike. */
function greater<T>(a: T, b: T, rank: (value: T) => string): T {
  if (rank(a) !== rank(b)) return rank(a) > rank(b) ? a : b;
  return canonical(a) >= canonical(b) ? a : b;
}

const later = (a: string, b: string) => (a > b ? a : b);

const placementOf = ({ placement, placed_at }: User) => ({
  placement,
  ...(placed_at && { placed_at }),
});

const mergeUsers = (a: User, b: User): User => ({
  ...a,
  ...streakFields([...a.active_days, ...b.active_days]),
  ...greater(placementOf(a), placementOf(b), (c) => `${c.placed_at ?? " "}${c.placement ?? ""}`),
  email: later(a.email, b.email),
  level: higherLevel(a.level, b.level),
  created_at: a.created_at < b.created_at ? a.created_at : b.created_at,
  opened_unit_ids: union(a.opened_unit_ids, b.opened_unit_ids),
  introduced_unit_ids: union(a.introduced_unit_ids, b.introduced_unit_ids),
  completed_unit_ids: union(a.completed_unit_ids, b.completed_unit_ids),
});

const mergeProgress = (a: LineProgress, b: LineProgress): LineProgress => ({
  ...withExercisesPassed(withScore(a, b.pron_best), b.passed_exercise_ids),
  unit_id: later(a.unit_id, b.unit_id),
  mastered: a.mastered || b.mastered,
  cards: a.cards && b.cards ? greater(a.cards, b.cards, (c) => c.text_en) : (a.cards ?? b.cards),
  updated_at: later(a.updated_at, b.updated_at),
});

const mergeCards = (a: Flashcard, b: Flashcard) => greater(a, b, (card) => card.reviewed_at);

const mergePerformances = (a: Performance, b: Performance): Performance => ({
  ...a,
  status: b.status === "uploaded" ? b.status : a.status,
  deleted: a.deleted || b.deleted,
});

const MERGES: { [Kind in RecordKind]: (a: DataOf[Kind], b: DataOf[Kind]) => DataOf[Kind] } = {
  users: mergeUsers,
  progress: mergeProgress,
  cards: mergeCards,
  attempts: (first) => first,
  performances: mergePerformances,
};

const mergeData = <Kind extends RecordKind>(kind: Kind, a: DataOf[Kind], b: DataOf[Kind]) =>
  MERGES[kind](a, b);

/** All that two copies of one record know. */
export function mergeRecord(held: LearnerRecord["data"] | undefined, incoming: LearnerRecord) {
  if (!held) return incoming;
  return { ...incoming, data: mergeData(incoming.kind, held, incoming.data) } as LearnerRecord;
}
