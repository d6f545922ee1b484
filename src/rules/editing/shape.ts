import { wordKey } from "../writtenWords";

// What a merge needs to know of the records that editors write.

export type Fields = Record<string, unknown>;

/** How each list tells its items apart. Any other list is one value. */
const IDENTITIES: Record<string, (item: Fields) => unknown> = {
  lines: (line) => line.id,
  exercises: (exercise) => exercise.id,
  words: (word) => wordKey(String(word.text)),
  chunk_clips: (clip) => clip.text,
  media: (file) => file.key,
  facts: (fact) => fact.character_id,
  relations: (relation) => [relation.character_id, relation.other_id],
  character_ids: (id) => id,
};

/** Fields that make sense only together, so they all come from one window. */
const GROUPS = [
  ["coach_audio_url", "coach_timing"],
  ["character_audio_url", "character_timing"],
  ["audio_url", "audio_timing", "timing"],
  ["grammar_video_url", "grammar_video_ms"],
  ["dialogue_audio_url", "dialogue_times"],
  ["answer", "choices", "choice_feedback"],
];

/** The app works these out, so a difference in them is nobody's edit. */
const DERIVED = new Set([
  "revision",
  "position",
  "coach_timing",
  "character_timing",
  "dialogue_audio_url",
  "dialogue_times",
]);

export const isFields = (value: unknown): value is Fields =>
  typeof value === "object" && value !== null && !Array.isArray(value);

export const isKeyedList = (name: string): boolean => name in IDENTITIES;

/** A list's items by a key that survives reordering. Equal ones are numbered. */
export function keyed(name: string, list: unknown): Map<string, unknown> {
  const items = new Map<string, unknown>();
  for (const item of Array.isArray(list) ? list : []) {
    const identity = String(IDENTITIES[name]?.(item));
    let repeat = 0;
    while (items.has(`${identity}#${repeat}`)) repeat++;
    items.set(`${identity}#${repeat}`, item);
  }
  return items;
}

export const groupsOf = (fields: Fields): string[][] => [
  ...new Set(
    Object.keys(fields).map((name) => GROUPS.find((group) => group.includes(name)) ?? [name]),
  ),
];

export const pick = (fields: Fields, names: string[]): Fields =>
  Object.fromEntries(names.flatMap((name) => (name in fields ? [[name, fields[name]]] : [])));

/** A value without its derived fields, at any depth. */
export function authored(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(authored);
  if (!isFields(value)) return value;
  const names = Object.keys(value).filter((name) => !DERIVED.has(name));
  return Object.fromEntries(names.map((name) => [name, authored(value[name])]));
}
