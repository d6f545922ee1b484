import type { Line } from "@/data/line";
import type { WordRange } from "@/data/scoring";

import { chunkRange, writtenWords } from "./writtenWords";

const MISSES_BEFORE_SLOW = 2;
const MISSES_BEFORE_REBUILD = 3;
const ATTEMPTS_BEFORE_SKIP = 3;

type DrilledLine = Pick<Line, "text_en" | "chunks">;

/** Something to say: a chunk, the full line, or one word on a detour. */
export type DrillStep = {
  text: string;
  /** Null for the full line. */
  range: WordRange | null;
};

export const drillSteps = ({ text_en, chunks }: DrilledLine): DrillStep[] => [
  ...chunks.flatMap((text) => {
    const range = chunkRange(text_en, text);
    return range ? [{ text, range }] : [];
  }),
  { text: text_en, range: null },
];

export const wordSteps = (line: string): DrillStep[] =>
  writtenWords(line).map(({ text }, from) => ({ text, range: { from, to: from + 1 } }));

type Tally = { attempts: number; misses: number; isPassed: boolean; isPending: boolean };

export type Drill = {
  steps: (DrillStep & Tally)[];
  index: number;
  /** Single words still to say before returning to the step. */
  detour: DrillStep[];
  /** The chunks were jumped over, and wait in case the full line is missed. */
  hasChunksInReserve: boolean;
};

export function startDrill(line: DrilledLine, from: number | "full_line"): Drill {
  const fresh: Tally = { attempts: 0, misses: 0, isPassed: false, isPending: false };
  const steps = drillSteps(line).map((step) => ({ ...step, ...fresh }));
  const last = steps.length - 1;
  return {
    steps,
    index: from === "full_line" ? last : Math.min(from, last),
    detour: [],
    hasChunksInReserve: from === "full_line" && last > 0,
  };
}

const tallyOf = (drill: Drill) => drill.steps[drill.index]!;

export const currentStep = (drill: Drill): DrillStep => drill.detour[0] ?? tallyOf(drill);

export const isOnDetour = (drill: Drill): boolean => drill.detour.length > 0;

const isOnFullLine = (drill: Drill) => currentStep(drill).range === null;

export type AttemptOutcome = "passed" | "missed" | "pending";

/** Words on a detour are free practice, and count for nothing. */
export function afterAttempt(drill: Drill, outcome: AttemptOutcome): Drill {
  if (isOnDetour(drill)) return drill;
  const before = tallyOf(drill);
  const after = {
    ...before,
    attempts: before.attempts + 1,
    misses: before.misses + Number(outcome === "missed"),
    isPassed: before.isPassed || outcome === "passed",
    isPending: before.isPending || outcome === "pending",
  };
  return { ...drill, steps: drill.steps.map((step) => (step === before ? after : step)) };
}

export function mustFallBack(drill: Drill): boolean {
  const { misses, isPassed } = tallyOf(drill);
  return drill.hasChunksInReserve && !isOnDetour(drill) && misses > 0 && !isPassed;
}

/** A worse take afterwards takes nothing away. */
export function mayGoOn(drill: Drill): boolean {
  const { isPassed, isPending } = tallyOf(drill);
  return !isOnDetour(drill) && (isPassed || isPending);
}

/** Only the full line's result waits for a tap. */
export const advancesByItself = (drill: Drill, outcome: AttemptOutcome): boolean =>
  outcome === "missed" ? mustFallBack(drill) : !isOnFullLine(drill);

/** The drill at its next step, or null when the full line is behind. */
export function advance(drill: Drill): Drill | null {
  if (isOnDetour(drill)) return { ...drill, detour: drill.detour.slice(1) };
  if (mustFallBack(drill)) return { ...drill, index: 0, hasChunksInReserve: false };
  return isOnFullLine(drill) ? null : { ...drill, index: drill.index + 1 };
}

/** The help on offer, so that nobody stays stuck. */
export function helpFor(drill: Drill) {
  const { attempts, misses, isPassed } = tallyOf(drill);
  const isStuck = !isPassed && !isOnDetour(drill);
  return {
    slow: isStuck && misses >= MISSES_BEFORE_SLOW,
    rebuild: isStuck && misses >= MISSES_BEFORE_REBUILD && isOnFullLine(drill),
    skip: isStuck && attempts >= ATTEMPTS_BEFORE_SKIP,
  };
}
