import { FORMAT_VERSION } from "@/data/basics";
import type { Flashcard } from "@/data/learner";

import { dayAfter, instantAfter, localDay } from "./days";

export const RATINGS = ["again", "hard", "good", "easy"] as const;
export type Rating = (typeof RATINGS)[number];

const NEW_CARD = { ease: 2.5, interval_days: 1, reps: 0 };
const MIN_EASE = 1.3;
const EASE_PENALTY = 0.2;
const HARD_FACTOR = 1.2;
const EASY_BONUS = 1.3;
const MAX_INTERVAL_DAYS = 36_500;

/** Drops floating-point dust, which would round 10 × 1.3 up to 14. */
const exact = (value: number) => Number(value.toFixed(6));

const wholeDays = (days: number) => Math.min(MAX_INTERVAL_DAYS, Math.ceil(exact(days)));

/** The days until a card's next showing, for each rating. A new card has no schedule yet. */
export function intervalsOf(schedule: Flashcard | null): Record<Rating, number> {
  const { ease, interval_days } = schedule ?? NEW_CARD;
  return {
    again: 1,
    hard: wholeDays(interval_days * HARD_FACTOR),
    good: wholeDays(interval_days * ease),
    easy: wholeDays(interval_days * ease * EASY_BONUS),
  };
}

export function review(
  card: Pick<Flashcard, "id" | "user_id" | "word_id">,
  schedule: Flashcard | null,
  rating: Rating,
  now: Date,
): Flashcard {
  const { ease, reps } = schedule ?? NEW_CARD;
  const today = localDay(now);
  const interval_days = intervalsOf(schedule)[rating];
  return {
    v: FORMAT_VERSION,
    ...card,
    ease: rating === "again" ? Math.max(MIN_EASE, exact(ease - EASE_PENALTY)) : ease,
    interval_days,
    due: dayAfter(today, interval_days),
    reps: reps + 1,
    first_shown: schedule?.first_shown ?? today,
    reviewed_at: instantAfter(schedule?.reviewed_at, now),
  };
}
