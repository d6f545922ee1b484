import fc from "fast-check";

import { checkDictation } from "..";
import { checkExercise, checkTranslation } from "../answers";
import { afterAnswer, shuffled } from "../exerciseQueue";

const SEEDED = { seed: 7, numRuns: 150 };
const marked = (pieces) => pieces.filter((piece) => piece.differs).map((piece) => piece.text);
const textOf = (pieces) => pieces.map((piece) => piece.text).join("");
const word = fc.constantFrom("I'm", "a", "student", "café", "is", "this", "seat", "can't", "Ana");
const words = fc.array(word, { minLength: 1, maxLength: 8 });

describe("dictation", () => {
  test.each([
    "I'm a student",
    "I´m a student",
    "  i’m a  student! ",
    "I`m a student .",
    "Iʼm\u00a0a\u2009student…",
    "I‘M A STUDENT?!",
    "\u200eI'm a student\n",
  ])("takes %j", (typed) => {
    expect(checkDictation("I'm a student.", typed).correct).toBe(true);
  });

  test.each(["Im student", "Im a student", "I am a student", "I'm a, student", "I'm astudent", ""])(
    "refuses %j",
    (typed) => expect(checkDictation("I'm a student.", typed).correct).toBe(false),
  );

  test("takes a combining accent, and still needs the accent", () => {
    expect(checkDictation("At the café.", "at the cafe\u0301").correct).toBe(true);
    expect(checkDictation("At the café.", "at the cafe").correct).toBe(false);
  });

  test.each([
    ["I'm a studant", ["e"], ["a"]],
    ["Im student", ["'", "a"], []],
    ["I'm a estudent", [], ["e"]],
    ["I'm astudent", [" "], []],
    ["I'm a doctor", ["student"], ["doctor"]],
    ["I'm a", ["student"], []],
  ])("shows what differs in %j", (typed, missing, extra) => {
    const check = checkDictation("I'm a student.", typed);
    expect([marked(check.expected), marked(check.typed)]).toEqual([missing, extra]);
  });

  test("however it is typed, the same words are right and nothing is marked", () => {
    const gap = fc.constantFrom(" ", "  ", "\u00a0", "\t");
    const apostrophe = fc.constantFrom(..."'’‘´`ʼ");
    const property = fc.property(words, gap, apostrophe, (list, space, mark) => {
      const typed = list.join(space).toUpperCase().normalize("NFD").replaceAll("'", mark);
      const check = checkDictation(`${list.join(" ")}.`, space + typed);
      expect([check.correct, marked(check.expected), marked(check.typed)]).toEqual([true, [], []]);
    });
    fc.assert(property, SEEDED);
  });

  test("a wrong answer always has a mark, and both texts are shown whole", () => {
    const sentence = words.map((list) => list.join(" "));
    const property = fc.property(sentence, sentence, (answer, typed) => {
      const check = checkDictation(answer, typed);
      expect([textOf(check.expected), textOf(check.typed)]).toEqual([answer, typed]);
      expect(marked([...check.expected, ...check.typed]).length > 0).toBe(!check.correct);
    });
    fc.assert(property, SEEDED);
  });
});

describe("translation", () => {
  test.each(["I am Ana", "I'm Ana", "i´m ana!", "I am, Ana.", "My name's Ana"])(
    "takes %j",
    (typed) => {
      expect(checkTranslation(["I'm Ana.", "My name is Ana."], typed).correct).toBe(true);
    },
  );

  test.each(["Im Ana", "Ana", "Soy Ana", "I'm not Ana", "?", ""])("refuses %j", (typed) => {
    expect(checkTranslation(["I'm Ana.", "My name is Ana."], typed).correct).toBe(false);
  });

  test.each([
    ["It's 9 a.m.", "it's 9 am"],
    ["It's nine pm.", "It's 9 p.m."],
    ["Yes. Thank you.", "yes.thank you"],
    ["It's ana.com.", "it's ana dot com"],
  ])("takes %j typed as %j", (answer, typed) => {
    expect(checkTranslation([answer], typed).correct).toBe(true);
  });

  test("compares a wrong answer with the nearest right one", () => {
    const check = checkTranslation(["I'm Ana.", "My name is Ana."], "my name Ana");
    expect([textOf(check.expected), marked(check.expected)]).toEqual(["My name is Ana.", ["is"]]);
  });

  test("marks neither a long form nor punctuation as the slip", () => {
    const check = checkTranslation(["Yes, I'm a student."], "yes I am student");
    expect([marked(check.expected), marked(check.typed)]).toEqual([["a"], []]);
  });
});

describe("choices", () => {
  const exercise = {
    type: "grammar",
    choices: ["I'm a student.", "I'm student."],
    answer: "I'm a student.",
    explanation_es: "Lleva a.",
    choice_feedback: [{ choice: "I'm student.", feedback_es: "Falta a." }],
  };

  test("a wrong choice gets its own feedback", () => {
    expect(checkExercise(exercise, "I'm student.")).toMatchObject({
      correct: false,
      why_es: "Falta a.",
    });
    expect(checkExercise(exercise, "I'm a student.")).toMatchObject({
      correct: true,
      why_es: "Lleva a.",
    });
  });

  test("shuffling keeps every choice, and any can come first", () => {
    const orders = Array.from({ length: 200 }, () => shuffled(["a", "b", "c"]));
    expect(new Set(orders.map((order) => [...order].sort().join("")))).toEqual(new Set(["abc"]));
    expect(new Set(orders.map(([first]) => first)).size).toBe(3);
  });
});

test("a missed exercise comes back after the others, until it is passed", () => {
  expect(afterAnswer(["a", "b", "c"], false)).toEqual(["b", "c", "a"]);
  expect(afterAnswer(["a"], false)).toEqual(["a"]);
  expect(afterAnswer(["a", "b"], true)).toEqual(["b"]);
});
