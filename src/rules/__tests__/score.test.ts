import fc from "fast-check";

import { saysTheSame, scoreTranscript } from "../score";
import { spokenWords } from "../spokenWords";
import { writtenWords } from "../writtenWords";

const seeded = { seed: 4, numRuns: 200 };

describe("scoreTranscript", () => {
  test.each([
    ["I'm a student.", "I am a student", 100],
    ["I am a student.", "I’m a student", 100],
    ["He isn't here.", "he's not here", 100],
    ["It's room 2.", "it's room two", 100],
    ["It's $4.50.", "it is four fifty", 100],
    ["It's $4.50.", "it's four dollars and sixty cents", 50],
    ["At 8:30 a.m.", "at eight thirty a m", 100],
    ["It's R-E-Y-E-S.", "it's r e y e s", 100],
    ["“The café?”", "the cafe", 100],
    ["I'm a student.", "I am a teacher", 67],
    ["I'm a student.", "well I'm a student", 67],
    ["I am not Ana.", "I am Ana", 75],
    ["It's 13.", "it's thirty", 50],
    ["Hi.", "good morning to you", 0],
    ["Hi.", "", 0],
    ["…", "hi", 0],
  ])("%s heard as «%s» scores %i", (line, transcript, score) => {
    expect(scoreTranscript(line, transcript).score).toBe(score);
  });

  test.each([
    ["I can't come today.", "I can come today"],
    ["I can come today.", "I can't come today"],
  ])("%s heard as «%s» misses its second word", (line, transcript) => {
    expect(scoreTranscript(line, transcript)).toEqual({
      score: 75,
      matched: [true, false, true, true],
    });
  });

  test("follows plain word edit distance on plain words", () => {
    const distance = ([a, ...as], [b, ...bs]) => {
      if (!a || !b) return (a ? as.length + 1 : 0) + (b ? bs.length + 1 : 0);
      if (a === b) return distance(as, bs);
      return 1 + Math.min(distance(as, bs), distance([a, ...as], bs), distance(as, [b, ...bs]));
    };
    const words = fc.array(fc.constantFrom("red", "bag", "is"), { minLength: 1, maxLength: 6 });
    const holds = fc.property(words, words, (line, said) => {
      const expected = Math.max(0, Math.round(100 * (1 - distance(line, said) / line.length)));
      expect(scoreTranscript(line.join(" "), said.join(" ")).score).toBe(expected);
    });
    fc.assert(holds, seeded);
  });

  test("any text read aloud scores 100", () => {
    const text = fc.oneof(
      fc.string({ unit: fc.constantFrom(..."aAbsté0159$€%#&:.,-' ") }),
      fc.string({ unit: "grapheme" }),
    );
    const holds = fc.property(text, (line) => {
      fc.pre(writtenWords(line).length > 0);
      expect(scoreTranscript(line, spokenWords(line).flat().join(" ")).score).toBe(100);
    });
    fc.assert(holds, seeded);
  });
});

describe("saysTheSame", () => {
  test.each([
    ["I am Ana", "  i´m ana! "],
    ["I cannot go", "I can't go."],
    ["My name's Ana", "My name is Ana."],
    ["She's got a car", "She has got a car"],
    ["I have twenty-one", "I have 21"],
    ["It's at eight thirty", "It's at 8:30"],
    ["OK, Mr. Lee", "okay mister Lee"],
    ["my e-mail", "my email"],
    ["Goodnight, neighbour", "Good night, neighbor"],
  ])("«%s» is «%s»", (a, b) => {
    expect([saysTheSame(a, b), saysTheSame(b, a)]).toEqual([true, true]);
  });

  test.each([
    ["She's twenty", "She has twenty"],
    ["I'm Ana", "Im Ana"],
    ["We're here", "Were here"],
    ["I can go", "I can't go"],
    ["It's 13", "It's thirty"],
    ["Hi", ""],
  ])("«%s» is not «%s»", (a, b) => {
    expect([saysTheSame(a, b), saysTheSame(b, a)]).toEqual([false, false]);
  });
});
