import { exercisesToDo } from "../exerciseQueue";
import { closesScene, nextLine } from "../lessonOrder";

const lines = [1, 2, 3, 4, 5, 6, 7].map((order) => ({ order }));

test("every third line closes a scene", () => {
  expect(lines.filter(closesScene)).toEqual([{ order: 3 }, { order: 6 }]);
});

test.each([
  [[2, 4, 6], 6],
  [[2, 3, 4], 2],
  [[4], undefined],
])("with lines %j left, line 4 leads to %s", (left, expected) => {
  expect(nextLine(lines, lines[3], ({ order }) => left.includes(order))?.order).toBe(expected);
});

describe("the exercises to do", () => {
  const all = ["dictation", "grammar", "voice_identify", "translation"];
  const exercises = all.map((type) => ({ id: type, type }));
  const passed = { mastered: false, passed_exercise_ids: ["grammar"] };
  const toDo = (progress, options) =>
    exercisesToDo(exercises, progress, { from: 0, canListen: true, ...options }).map(
      ({ id }) => id,
    );

  test("leave out those passed, and start at the saved one", () => {
    expect(toDo(passed, { from: 2 })).toEqual(["voice_identify", "translation", "dictation"]);
  });

  test("leave out listening while it is put off", () => {
    expect(toDo(undefined, { canListen: false })).toEqual(["grammar", "translation"]);
  });

  test("are all of them when a mastered line is reviewed", () => {
    expect(toDo({ ...passed, mastered: true })).toEqual(all);
  });
});
