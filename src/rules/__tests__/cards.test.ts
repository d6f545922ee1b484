import fc from "fast-check";

import { idSchema } from "@/data/basics";
import { flashcardSchema } from "@/data/learner";

import { cardIdOf, deckOf, dueCards, facesOf } from "../cards";
import { intervalsOf, RATINGS, review } from "../cardSchedule";
import { noonOf } from "../days";

const TODAY = "2027-03-10";
const names = { id: "card", user_id: "ana", word_id: "word" };
const after = (ratings, day = TODAY) =>
  ratings.reduce((schedule, rating) => review(names, schedule, rating, noonOf(day)), null);

const lineWith = (texts, level = "A1") =>
  facesOf({
    level,
    text_en: texts.join(" "),
    words: texts.map((text) => ({ text, gloss_es: "x" })),
  });
const textsOf = (cards) => cards.map(({ word }) => word.text);

describe("scheduling", () => {
  test("a new card gives 1, 2, 3 or 4 days", () => {
    expect(intervalsOf(null)).toEqual({ again: 1, hard: 2, good: 3, easy: 4 });
  });

  test("Again makes a card due tomorrow and lowers its ease, down to 1.3", () => {
    expect(after(["easy", "again"])).toMatchObject({
      due: "2027-03-11",
      interval_days: 1,
      ease: 2.3,
    });
    expect(after(Array(9).fill("again")).ease).toBe(1.3);
    expect(after(["hard", "good", "easy"])).toMatchObject({ ease: 2.5, interval_days: 17 });
  });

  test("an interval that comes out whole is not rounded up", () => {
    expect(intervalsOf({ ease: 1.3, interval_days: 100 })).toMatchObject({ good: 130, easy: 169 });
    expect(intervalsOf({ ease: 2.1, interval_days: 30 }).good).toBe(63);
  });

  test("on any card, Again ≤ Hard ≤ Good ≤ Easy", () => {
    const ratings = fc.array(fc.constantFrom(...RATINGS), {
      minLength: 1,
      maxLength: 40,
      size: "max",
    });
    const holds = (history) => {
      const { again, hard, good, easy } = intervalsOf(flashcardSchema.parse(after(history)));
      return again <= hard && hard <= good && good <= easy;
    };
    fc.assert(fc.property(ratings, holds), { seed: 6, examples: [[Array(40).fill("easy")]] });
  });

  test("a review stays the latest when the clock was set back", () => {
    const first = after(["good"]);
    const second = review(names, first, "good", noonOf("2027-03-01"));
    expect(second.reviewed_at > first.reviewed_at).toBe(true);
  });
});

describe("the deck", () => {
  test("a card is one word with one gloss, however it was typed", () => {
    const id = cardIdOf({ text: "I'm", gloss_es: "yo soy" });
    expect(cardIdOf({ text: "i’m", gloss_es: " Yo\u00a0 soy" })).toBe(id);
    expect(cardIdOf({ text: "I'm", gloss_es: "yo estoy" })).not.toBe(id);
  });

  test("any word gives an id that can be stored", () => {
    const text = fc.string({ unit: "grapheme", maxLength: 200, size: "max" });
    const word = fc.record({ text, gloss_es: text });
    fc.assert(
      fc.property(word, (each) => idSchema.safeParse(cardIdOf(each)).success),
      { seed: 6 },
    );
  });

  test("a word that is already held keeps its first line", () => {
    const deck = deckOf([...lineWith(["Hi", "you"]), ...lineWith(["You", "too"])]);
    expect(deck.map(({ line }) => line.text_en)).toEqual(["Hi you", "Hi you", "You too"]);
  });
});

describe("today's queue", () => {
  const deck = lineWith(Array.from({ length: 60 }, (_, n) => `w${n}`));
  const scheduled = (cards, schedule) => Object.fromEntries(cards.map(({ id }) => [id, schedule]));

  test("20 cards a day are new, counting those already shown; reviews have no cap", () => {
    const shownToday = scheduled(deck.slice(0, 5), after(["again"]));
    expect(dueCards(deck, {}, "A1", TODAY)).toHaveLength(20);
    expect(dueCards(deck, shownToday, "A1", TODAY)).toHaveLength(15);
    expect(dueCards(deck, shownToday, "A1", "2027-03-11")).toHaveLength(25);
    expect(
      dueCards(deck, scheduled(deck, after(["good"], "2027-03-01")), "A1", TODAY),
    ).toHaveLength(60);
  });

  test("cards up to the learner's level come first, and reviews before new ones", () => {
    const cards = [
      ...lineWith(["high"], "B1"),
      ...lineWith(["own"], "A2"),
      ...lineWith(["low", "due"]),
    ];
    const schedules = scheduled([cards[0], cards[3]], after(["again"], "2027-03-09"));
    expect(textsOf(dueCards(cards, schedules, "A2", TODAY))).toEqual(["due", "own", "low", "high"]);
  });
});
