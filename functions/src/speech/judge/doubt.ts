import type { Evidence } from "../evidence";
import { sum } from "../sums";
import { figuresOf } from "./figures";
import judge from "./weights.json";

/** A figure is held within this many standard deviations, as the judge has seen nothing beyond. */
const FURTHEST = 4;

const weighed = (values: number[], { weights, bias }: { weights: number[]; bias: number }) =>
  bias + sum(values.map((value, i) => value * weights[i]!));

/** For each found word, the chance that a listener would not have understood it as that word. */
export function doubtsOf(evidence: Evidence): number[] {
  return figuresOf(evidence).map((figures) => {
    const inputs = judge.inputs.map(({ name, mean, spread }) =>
      Math.max(-FURTHEST, Math.min(FURTHEST, (figures[name]! - mean) / spread)),
    );
    const hidden = judge.hidden.map((unit) => Math.max(0, weighed(inputs, unit)));
    return 1 / (1 + Math.exp(-weighed(hidden, judge.output)));
  });
}
