import type { Evidence } from "../evidence";
import { sum } from "../sums";
import { figuresOf } from "./figures";
import judge from "./weights.json";

/** A figure is held within this many standard deviations, as the judge has seen nothing beyond. */
const FURTHEST = 4;

/** A word whose every sound is plainly there is not blamed for a wrong neighbour. */
const FLAWLESS = { misfit: 0.3, mostDoubt: 0.25 };

const weighed = (values: number[], { weights, bias }: { weights: number[]; bias: number }) =>
  bias + sum(values.map((value, i) => value * weights[i]!));

/** For each found word, the chance that a listener would not have understood it as that word. */
export function doubtsOf(evidence: Evidence): number[] {
  return figuresOf(evidence).map((figures) => {
    const inputs = judge.inputs.map(({ name, mean, spread }) =>
      Math.max(-FURTHEST, Math.min(FURTHEST, (figures[name]! - mean) / spread)),
    );
    const hidden = judge.hidden.map((unit) => Math.max(0, weighed(inputs, unit)));
    const most = figures.worstPhoneMisfit! < FLAWLESS.misfit ? FLAWLESS.mostDoubt : 1;
    return most / (1 + Math.exp(-weighed(hidden, judge.output)));
  });
}
