import fc from "fast-check";

import { emphasisRuns } from "../emphasis";
import { chunkRange, writtenWords } from "../writtenWords";

test.each([
  ["Hi. Is this seat free?", ["Hi", "Is", "this", "seat", "free"]],
  ["“I’m\u00a0at the cafe\u0301”—wait…", ["I’m", "at", "the", "cafe\u0301", "wait"]],
  ["It's $4.50, at 8:30.", ["It's", "$4.50", "at", "8:30"]],
  ["R-E-Y-E-S.", ["R-E-Y-E-S"]],
])("the words of %s", (line, words) => {
  expect(writtenWords(line).map((word) => word.text)).toEqual(words);
});

test("a word's offsets point at it", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (line) =>
      writtenWords(line).every(({ text, start, end }) => line.slice(start, end) === text),
    ),
    { seed: 3 },
  );
});

test("a chunk is found from the end, whatever its case and punctuation", () => {
  expect(chunkRange("My bag? It’s my bag!", "it's MY bag")).toEqual({ from: 2, to: 5 });
  expect(chunkRange("My bag? It's my bag!", "my bag")).toEqual({ from: 3, to: 5 });
  expect(chunkRange("My bag is green.", "bag green")).toBeNull();
  expect(chunkRange("My bag is green.", "?")).toBeNull();
});

test("a note splits at its marks, and a stray asterisk stays text", () => {
  expect(emphasisRuns("**I'm** es *I am*; 2 * 3")).toEqual([
    { text: "I'm", emphasis: "bold" },
    { text: " es ", emphasis: "none" },
    { text: "I am", emphasis: "italic" },
    { text: "; 2 * 3", emphasis: "none" },
  ]);
});
