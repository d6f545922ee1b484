import type { Exercise } from "@/data/line";

export const needsListening = ({ type }: Exercise): boolean =>
  type === "dictation" || type === "voice_identify";

/** The first exercise leaves the queue when passed, and otherwise comes back after the others. */
export const afterAnswer = <T>(queue: T[], correct: boolean): T[] =>
  correct ? queue.slice(1) : [...queue.slice(1), ...queue.slice(0, 1)];

export const shuffled = <T>(items: T[]): T[] =>
  items
    .map((item) => ({ item, rank: Math.random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
