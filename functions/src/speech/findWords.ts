import type { ExpectedWord, Wording } from "./expectedWords";
import type { Frames } from "./frames";
import { atExtraCost, either, start, through, type Paths, type Stretch } from "./paths";
import { sum } from "./sums";

export type FoundPhone = Stretch & { phone: string; misfit: number };
export type FoundWord = Stretch & { word: ExpectedWord; wording: Wording; phones: FoundPhone[] };

/** Null for whatever lies between words. */
type Step = (FoundPhone & Pick<FoundWord, "word" | "wording">) | null;

/** A gap of fewer frames is only the mouth closing for a consonant. */
export const SHORTEST_PAUSE = 8;

/** About what it costs to squeeze a word in where it was not said. */
const leavingOutCost = ({ words }: Wording) =>
  10 + 7 * sum(words.map(({ variants }) => variants[0]!.length));

/** Places a line's words in a take, in order. Any may be left out, and anything may lie between. */
export function findWords(frames: Frames, wordings: Wording[]): FoundWord[] {
  const withGap = (paths: Paths<Step>) =>
    either([paths, through(paths, [frames.between], () => null)]);

  const throughWording = (before: Paths<Step>, wording: Wording) =>
    wording.words.reduce((paths, word) => {
      const throughPhone = (earlier: Paths<Step>, phone: string) =>
        through(earlier, frames.accented[phone]!, (stretch, misfit) => {
          return { ...stretch, phone, misfit, word, wording };
        });
      return withGap(either(word.variants.map((phones) => phones.reduce(throughPhone, paths))));
    }, before);

  const afterWord = [withGap(start<Step>(frames.count))];
  for (let end = 1; wordings.some(({ to }) => to === end); end++) {
    const ending = wordings.filter(({ to }) => to === end);
    const said = ending.map((wording) => throughWording(afterWord[wording.from]!, wording));
    const leftOut = atExtraCost(afterWord[end - 1]!, Math.min(...ending.map(leavingOutCost)));
    afterWord.push(either([...said, leftOut]));
  }
  return grouped(afterWord.at(-1)!.trace(frames.count));
}

function grouped(steps: Step[]): FoundWord[] {
  const found = steps.filter((step) => step !== null);
  return [...new Set(found.map(({ word }) => word))].map((word) => {
    const phones = found.filter((step) => step.word === word);
    const { from, wording } = phones[0]!;
    return { from, to: phones.at(-1)!.to, word, wording, phones };
  });
}
