import fc from "fast-check";

import { newUser, withStanding, withUnitCompleted } from "../learner";
import {
  emptyProgress,
  settleMastery,
  unitProgress,
  withExercisesPassed,
  withScore,
} from "../mastery";
import { accessByUnit } from "../unlocking";

describe("mastery", () => {
  const line = {
    id: "line",
    exercises: [{ id: "a" }, { id: "b" }],
    words: [
      { text: "Hi", gloss_es: "hola", is_name: false },
      { text: "Ana", gloss_es: "Ana", is_name: true },
      { text: "um", gloss_es: " ", is_name: false },
    ],
  };
  const after = (steps) =>
    steps.reduce(
      (progress, step) => {
        const next =
          typeof step === "number"
            ? withScore(progress, step)
            : withExercisesPassed(progress, [step]);
        return settleMastery(next, line, "A1");
      },
      emptyProgress("ana", line, ""),
    );

  test("takes a score of 70 and every exercise, in any order", () => {
    const steps = fc.array(fc.constantFrom(0, 69, 70, "a", "b", "removed"));
    const holds = (each) =>
      after(each).mastered === [70, "a", "b"].every((step) => each.includes(step));
    fc.assert(fc.property(steps, holds), { seed: 6 });
  });

  test("keeps the best score, counts an exercise once, and gives names no card", () => {
    const { pron_best, exercises_passed, cards } = after([90, "a", "a", 20, "b"]);
    expect([pron_best, exercises_passed]).toEqual([90, 2]);
    expect(cards.words).toEqual([{ text: "Hi", gloss_es: "hola" }]);
  });

  test("outlasts an edit that adds an exercise", () => {
    const edited = { ...line, exercises: [{ id: "new" }] };
    expect(settleMastery(after([70, "a", "b"]), edited, "A1").mastered).toBe(true);
  });

  test("a unit's performance counts as one more line", () => {
    expect(unitProgress(9, 0, false)).toMatchObject({ percent: 0, canPerform: false });
    expect(unitProgress(9, 9, false)).toMatchObject({ percent: 90, canPerform: true });
    expect(unitProgress(9, 9, true).percent).toBe(100);
  });
});

describe("unlocking and level", () => {
  const unit = (id, level = "A1", is_free = true) => ({ id, level, is_free });
  const units = [unit("one"), unit("two"), unit("three", "A2", false)];
  const after = (...ids) =>
    withStanding(ids.reduce(withUnitCompleted, newUser({ uid: "ana", email: "" }, "")), units);
  const access = (course, user, entitled = true) =>
    Object.values(accessByUnit(course, user, entitled)).map(({ kind, by }) =>
      by ? `after ${by.id}` : kind,
    );

  test("units open in order", () => {
    expect(access(units, after())).toEqual(["open", "after one", "after two"]);
    expect(access(units, after("one"))).toEqual(["open", "open", "after two"]);
  });

  test("a paid unit leads to the paywall, whether reached, performed or neither", () => {
    for (const user of [after(), after("one", "two"), after("one", "two", "three")]) {
      expect(access(units, user, false)[2]).toBe("paywall");
    }
  });

  test("the level advances with its last unit, but not past the course's end", () => {
    const levels = [after("one"), after("one", "two"), after("one", "two", "three")];
    expect(levels.map(({ level }) => level)).toEqual(["A1", "A2", "A2"]);
  });

  test.each([0, 1, 2])(
    "a unit published at place %i relocks nothing and lowers no level",
    (place) => {
      const longer = [...units.slice(0, place), unit("new"), ...units.slice(place)];
      const user = withStanding(after("one", "two"), longer);
      expect(access(longer, user)).toEqual(Array(4).fill("open"));
      expect(user.level).toBe("A2");
    },
  );
});
