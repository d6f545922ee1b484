import fc from "fast-check";

import {
  advance,
  advancesByItself,
  afterAttempt,
  currentStep,
  drillSteps,
  helpFor,
  startDrill,
  wordSteps,
} from "../drill";

const line = { text_en: "Is this seat free?", chunks: ["free", "seat free"] };
const after = (drill, ...outcomes) => outcomes.reduce(afterAttempt, drill);

test("the steps are the chunks, then the full line", () => {
  expect(drillSteps(line)).toEqual([
    { text: "free", range: { from: 3, to: 4 } },
    { text: "seat free", range: { from: 2, to: 4 } },
    { text: "Is this seat free?", range: null },
  ]);
  expect(drillSteps({ ...line, chunks: ["not in the line"] })).toHaveLength(1);
});

test("a saved step that an edit removed resumes at the full line", () => {
  expect(currentStep(startDrill(line, 9)).text).toBe(line.text_en);
});

test("a chunk advances by itself when passed or pending; the full line waits", () => {
  const outcomes = ["passed", "pending", "missed"];
  const at = (step) =>
    outcomes.map((how) => advancesByItself(after(startDrill(line, step), how), how));
  expect(at(0)).toEqual([true, true, false]);
  expect(at(2)).toEqual([false, false, false]);
});

test("help grows with the misses, and ends with a pass", () => {
  const full = startDrill(line, 2);
  const none = { slow: false, rebuild: false, skip: false };
  expect(helpFor(after(full, "missed"))).toEqual(none);
  expect(helpFor(after(full, "missed", "missed"))).toEqual({ ...none, slow: true });
  const stuck = after(full, "missed", "missed", "missed");
  expect(helpFor(stuck)).toEqual({ slow: true, rebuild: true, skip: true });
  expect(helpFor(after(stuck, "passed"))).toEqual(none);
  expect(helpFor(after(startDrill(line, 0), "missed", "missed", "missed")).rebuild).toBe(false);
});

test("a learner who knows some starts at the full line and falls back once", () => {
  const drill = startDrill(line, "full_line");
  expect(advance(after(drill, "passed"))).toBeNull();
  const fallen = advance(after(drill, "missed"));
  expect(currentStep(fallen).text).toBe("free");
  const missedAgain = after(advance(advance(fallen)), "missed");
  expect(advancesByItself(missedAgain, "missed")).toBe(false);
});

test("a detour goes word by word, counts no attempts and returns to the line", () => {
  const start = after(startDrill(line, 2), "missed");
  let drill = { ...start, detour: wordSteps(line.text_en) };
  for (const word of ["Is", "this", "seat", "free"]) {
    expect(currentStep(drill).text).toBe(word);
    drill = advance(after(drill, "missed", "passed"));
  }
  expect(drill).toEqual(start);
});

test("whatever the takes, three attempts open a way on and the drill ends at the full line", () => {
  const takes = fc.infiniteStream(fc.constantFrom("passed", "missed", "pending"));
  const property = fc.property(fc.constantFrom(0, 1, "full_line"), takes, (from, stream) => {
    const said = [];
    for (let drill = startDrill(line, from); drill; drill = advance(drill)) {
      drill = after(drill, stream.next().value, stream.next().value, stream.next().value);
      expect(currentStep(drill).isPassed || helpFor(drill).skip).toBe(true);
      expect(said.push(currentStep(drill).text)).toBeLessThanOrEqual(4);
    }
    expect(said.at(-1)).toBe(line.text_en);
  });
  fc.assert(property, { seed: 7 });
});
