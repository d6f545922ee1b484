import type { Reading } from "./spokenNumbers";
import { readingsOf } from "./spokenWords";

export const PASS_MARK = 70;

export type TranscriptScore = {
  score: number;
  /** For each written word of the line, whether the transcript has it. */
  matched: boolean[];
};

/** A point in a transcript. «I'm» can be crossed in one step or as «I», «am», so they form a graph. */
type Place = {
  steps: { word: string; to: Place }[];
  /** Where the written word that starts here ends. Null within a word and at the end. */
  afterWord: Place | null;
};

type Comparison = { edits: number; matched: boolean[] };

const NO_WAY: Comparison = { edits: Infinity, matched: [] };

function placeBefore(readings: Reading[], end: Place): Place {
  const stepInto = ([word, ...rest]: Reading): Place["steps"][number] => ({
    word: word!.toLowerCase(),
    to: rest.length === 0 ? end : { steps: [stepInto(rest)], afterWord: null },
  });
  return { steps: readings.map(stepInto), afterWord: end };
}

const placesAfter = (start: Place, reading: Reading): Place[] =>
  reading.reduce(
    (places, word) =>
      places.flatMap(({ steps }) =>
        steps.filter((step) => step.word === word.toLowerCase()).map((step) => step.to),
      ),
    [start],
  );

function placesWithin(start: Place, wordCount: number): Place[] {
  const reached = new Set([start]);
  for (let i = 0; i < wordCount; i++) {
    for (const { steps } of [...reached]) for (const { to } of steps) reached.add(to);
  }
  return [...reached];
}

const matchCount = ({ matched }: Comparison) => matched.filter(Boolean).length;

const closer = (a: Comparison, b: Comparison): Comparison =>
  b.edits < a.edits || (b.edits === a.edits && matchCount(b) > matchCount(a)) ? b : a;

/** Word edit distance in which a written word, however many words it is said in, is one edit. */
function compare(line: string, transcript: string): Comparison {
  const words = readingsOf(line);
  const end: Place = { steps: [], afterWord: null };
  const start = readingsOf(transcript).reduceRight((next, word) => placeBefore(word, next), end);
  const known = [...words, []].map(() => new Map<Place, Comparison>());

  function waysFrom(index: number, place: Place): Comparison[] {
    const readings = words[index];
    if (!readings) return place === end ? [{ edits: 0, matched: [] }] : [];
    const goOn = (isMatch: boolean) => (next: Place) => {
      const { edits, matched } = bestFrom(index + 1, next);
      return { edits: edits + Number(!isMatch), matched: [isMatch, ...matched] };
    };
    const longest = Math.max(...readings.map((reading) => reading.length));
    return [
      ...readings.flatMap((reading) => placesAfter(place, reading)).map(goOn(true)),
      ...placesWithin(place, longest).map(goOn(false)),
    ];
  }

  function bestFrom(index: number, place: Place): Comparison {
    const remembered = known[index]!.get(place);
    if (remembered) return remembered;
    const afterExtra = place.afterWord ? bestFrom(index, place.afterWord) : NO_WAY;
    const withExtra = { ...afterExtra, edits: afterExtra.edits + 1 };
    const best = waysFrom(index, place).reduce(closer, withExtra);
    known[index]!.set(place, best);
    return best;
  }

  return bestFrom(0, start);
}

/** 100 × (1 − word edit distance ÷ the line's word count), rounded, and never below 0. */
export function scoreTranscript(line: string, transcript: string): TranscriptScore {
  const { edits, matched } = compare(line, transcript);
  const share = matched.length === 0 ? 0 : 1 - edits / matched.length;
  return { score: Math.max(0, Math.round(100 * share)), matched };
}

/** Whether two texts are the same words when read aloud. */
export const saysTheSame = (a: string, b: string): boolean => compare(a, b).edits === 0;
