import { diffArrays } from "diff";

export type Piece = { text: string; differs: boolean };

/** Both texts, cut where they part ways. `likeness` runs from 0 to 1. */
export type Differences = { expected: Piece[]; typed: Piece[]; likeness: number };

/** From here up a text is a slip of the other. Below it, shared letters are chance. */
export const CLOSE_LIKENESS = 0.6;

type Sides = { expected: Piece[]; typed: Piece[] };

/** Gives the form under which texts are equal, and nothing for what does not count. */
type Fold = (text: string) => string;

const whole = (expected: string, typed: string, differs: boolean): Sides => ({
  expected: Array.from(expected, (text) => ({ text, differs })),
  typed: Array.from(typed, (text) => ({ text, differs })),
});

const joined = (parts: Sides[]): Sides => ({
  expected: parts.flatMap((part) => part.expected),
  typed: parts.flatMap((part) => part.typed),
});

function likenessOf({ expected, typed }: Sides): number {
  const letters = [...expected, ...typed];
  return letters.filter((letter) => !letter.differs).length / Math.max(1, letters.length);
}

/** Walks two lists side by side, and hands each stretch where they differ to `onChange`. */
function align(
  [expected, typed]: [string[], string[]],
  fold: Fold,
  onChange: (expected: string, typed: string) => Sides,
): Sides {
  const parts: Sides[] = [];
  let [missing, extra] = ["", ""];
  for (const { added, removed, count } of diffArrays(expected.map(fold), typed.map(fold))) {
    const next = (list: string[]) => list.splice(0, count).join("");
    if (removed) missing += next(expected);
    else if (added) extra += next(typed);
    else {
      parts.push(onChange(missing, extra), whole(next(expected), next(typed), false));
      [missing, extra] = ["", ""];
    }
  }
  return joined([...parts, onChange(missing, extra)]);
}

/** Joins letters into runs. A space is marked only when it is itself the slip. */
function runsOf(letters: Piece[], fold: Fold): Piece[] {
  const counts = (letter?: Piece) => !!letter?.differs && fold(letter.text) !== "";
  const runs: Piece[] = [];
  letters.forEach((letter, i) => {
    const isPadding = letter.text === " " && (counts(letters[i - 1]) || counts(letters[i + 1]));
    const differs = counts(letter) && !isPadding;
    const last = runs.at(-1);
    if (last?.differs === differs) last.text += letter.text;
    else runs.push({ text: letter.text, differs });
  });
  return runs;
}

/** Compares word by word, then letter by letter within words that are nearly right. */
export function differences(expected: string, typed: string, fold: Fold): Differences {
  const wordsOf = (text: string) => text.split(" ").map((word) => `${word} `);
  const allWrong = (a: string, b: string) => whole(a, b, true);
  const sides = align([wordsOf(expected), wordsOf(typed)], fold, (a, b) => {
    const byLetter = align([[...a], [...b]], fold, allWrong);
    return likenessOf(byLetter) >= CLOSE_LIKENESS ? byLetter : allWrong(a, b);
  });
  return {
    expected: runsOf(sides.expected.slice(0, -1), fold),
    typed: runsOf(sides.typed.slice(0, -1), fold),
    likeness: likenessOf(sides),
  };
}
