import type { Level } from "@/data/basics";
import type { Flashcard, LineCards } from "@/data/learner";

import { isLevelAbove } from "./level";
import { textHash } from "./textHash";
import { wordKey } from "./writtenWords";

export const NEW_CARDS_A_DAY = 20;

/** One word with one gloss, and the line that it came from. */
export type CardFace = {
  id: string;
  word: LineCards["words"][number];
  line: Omit<LineCards, "words">;
};

/** A card has no schedule until its first review. */
export type Card = CardFace & { schedule: Flashcard | null };

export function cardIdOf(word: { text: string; gloss_es: string }): string {
  const text = wordKey(word.text);
  const gloss = wordKey(word.gloss_es).trim().replace(/\s+/g, " ");
  // The word's own letters leave the hash to tell apart only its few glosses.
  return `${textHash(`${text}\n${gloss}`).toString(36)}-${text.replace(/\W/g, "").slice(0, 40)}`;
}

export const facesOf = ({ words, ...line }: LineCards): CardFace[] =>
  words.map((word) => ({ id: cardIdOf(word), word, line }));

/** Keeps each card once, with the first line that has it. */
export function deckOf(faces: CardFace[]): CardFace[] {
  const deck = new Map<string, CardFace>();
  for (const face of faces) if (!deck.has(face.id)) deck.set(face.id, face);
  return [...deck.values()];
}

/** Today's cards: those up to the learner's level first, and reviews before new ones. */
export function dueCards(
  deck: CardFace[],
  schedules: Partial<Record<string, Flashcard>>,
  level: Level,
  today: string,
): Card[] {
  const cards = deck
    .filter(({ id }) => (schedules[id]?.due ?? today) <= today)
    .map((face) => ({ ...face, schedule: schedules[face.id] ?? null }));
  const rank = ({ line, schedule }: Card) =>
    `${Number(isLevelAbove(line.level, level))} ${schedule?.due ?? "new"}`;
  const ordered = cards
    .map((card, index) => ({ card, index, rank: rank(card) }))
    .sort((a, b) => (a.rank === b.rank ? a.index - b.index : a.rank < b.rank ? -1 : 1))
    .map(({ card }) => card);
  const shownToday = Object.values(schedules).filter((card) => card?.first_shown === today);
  let room = NEW_CARDS_A_DAY - shownToday.length;
  return ordered.filter((card) => card.schedule !== null || room-- > 0);
}
