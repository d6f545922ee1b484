import fc from "fast-check";

import { learnerRecordSchema } from "@/data/records";

import { RATINGS, review } from "../cardSchedule";
import { newUser } from "../learner";
import { emptyProgress, withExercisesPassed } from "../mastery";
import { isSameData, mergeRecord } from "../merge";
import { streakFields } from "../streak";

const check = (property) => fc.assert(property, { seed: 6 });

const instant = fc.constantFrom("2027-03-01T10:00:00.000Z", "2027-03-02T10:00:00.000Z");
const ids = fc.subarray(["a", "b", "c"]);
const faces = (text_en, level) => ({ level, character_id: "ana", text_en, words: [] });

const COPIES = {
  users: fc
    .tuple(
      instant,
      fc.subarray(["2027-03-01", "2027-03-02", "2027-03-03"]),
      fc.option(
        fc.record({ placement: fc.constantFrom("from_zero", "knows_some"), placed_at: instant }),
      ),
      fc.record({
        level: fc.constantFrom("A1", "A2"),
        opened_unit_ids: ids,
        introduced_unit_ids: ids,
        completed_unit_ids: ids,
      }),
    )
    .map(([now, days, choice, fields]) => ({
      ...newUser({ uid: "id", email: "ana@example.com" }, now),
      ...streakFields(days),
      ...choice,
      ...fields,
    })),
  progress: fc
    .tuple(
      instant,
      ids,
      fc.nat(100),
      fc.constantFrom(null, faces("Hi", "A1"), faces("Hi", "A2"), faces("Hello", "A1")),
    )
    .map(([now, passed, pron_best, cards]) => ({
      ...withExercisesPassed(emptyProgress("ana", { id: "id", unit_id: "unit" }, now), passed),
      pron_best,
      cards,
      mastered: cards !== null,
    })),
  cards: fc
    .tuple(instant, fc.constantFrom(...RATINGS))
    .map(([now, rating]) =>
      review({ id: "id", user_id: "ana", word_id: "w" }, null, rating, new Date(now)),
    ),
  performances: fc.record({ status: fc.constantFrom("saved", "uploaded"), deleted: fc.boolean() }),
};

const merged = (kind, a, b) => mergeRecord(a, { kind, id: "id", data: b }).data;

test.each(Object.entries(COPIES))("%s merge alike in any order, however often", (kind, copy) => {
  const merge = (a, b) => merged(kind, a, b);
  check(
    fc.property(copy, copy, copy, (a, b, c) => {
      expect(merge(a, a)).toEqual(a);
      expect(merge(a, b)).toEqual(merge(b, a));
      expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)));
    }),
  );
});

test("mastery, best scores and passed exercises never go back", () => {
  check(
    fc.property(COPIES.progress, COPIES.progress, (a, b) => {
      const { data } = learnerRecordSchema.parse(
        mergeRecord(a, { kind: "progress", id: "id", data: b }),
      );
      expect(data.pron_best).toBeGreaterThanOrEqual(a.pron_best);
      expect(data.passed_exercise_ids).toEqual(expect.arrayContaining(a.passed_exercise_ids));
      expect(data.exercises_passed).toBe(data.passed_exercise_ids.length);
      expect([data.mastered, data.cards !== null]).toEqual(Array(2).fill(a.mastered || b.mastered));
    }),
  );
});

test("a card's latest review wins", () => {
  check(
    fc.property(COPIES.cards, COPIES.cards, (a, b) => {
      fc.pre(a.reviewed_at > b.reviewed_at);
      expect(merged("cards", b, a)).toEqual(a);
    }),
  );
});

test("days practised on two devices make one streak", () => {
  const on = (...days) => ({ ...newUser({ uid: "id", email: "" }, ""), ...streakFields(days) });
  expect(merged("users", on("2027-03-01", "2027-03-03"), on("2027-03-02")).streak_days).toBe(3);
});

test("records are the same whatever the order of their fields", () => {
  expect(isSameData({ a: 1, b: { c: [1, 2], d: null } }, { b: { d: null, c: [1, 2] }, a: 1 })).toBe(
    true,
  );
  expect(isSameData({ c: [1, 2] }, { c: [2, 1] })).toBe(false);
});
