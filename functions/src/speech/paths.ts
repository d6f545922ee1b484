import { bestOf, type Misfits } from "./frames";

/** Frames from `from` up to but not including `to`. */
export type Stretch = { from: number; to: number };

/**
 * The best ways through a take so far, as in a Viterbi search. `cost[n]` is the least misfit with
 * which its first n frames can be explained, and `trace(n)` lists the steps that achieve it.
 */
export type Paths<Step> = { cost: Float32Array; trace(end: number): Step[] };

export function start<Step>(frameCount: number): Paths<Step> {
  return { cost: new Float32Array(frameCount + 1).fill(Infinity, 1), trace: () => [] };
}

/** The costs after holding one more sound for a frame or longer. */
export function hold(cost: Float32Array, sound: Misfits): Float32Array {
  const held = new Float32Array(cost.length);
  held[0] = Infinity;
  for (let i = 1; i < cost.length; i++) {
    held[i] = Math.min(cost[i - 1]!, held[i - 1]!) + sound[i - 1]!;
  }
  return held;
}

/** Goes on through some sounds in turn, which together make one step. */
export function through<Step>(
  before: Paths<Step>,
  sounds: Misfits[],
  toStep: (stretch: Stretch, misfit: number) => Step,
): Paths<Step> {
  const costs = [before.cost];
  for (const sound of sounds) costs.push(hold(costs.at(-1)!, sound));
  const cost = costs.at(-1)!;
  const trace = (to: number) => {
    let from = to;
    for (let i = sounds.length; i > 0; i--) {
      do from--;
      while (costs[i]![from]! < costs[i - 1]![from]!);
    }
    return [...before.trace(from), toStep({ from, to }, cost[to]! - before.cost[from]!)];
  };
  return { cost, trace };
}

export function either<Step>(options: Paths<Step>[]): Paths<Step> {
  const cost = bestOf(options.map((option) => option.cost));
  const trace = (end: number) => options.find((it) => it.cost[end] === cost[end])!.trace(end);
  return { cost, trace };
}

export const atExtraCost = <Step>(paths: Paths<Step>, extra: number): Paths<Step> => ({
  ...paths,
  cost: bestOf([paths.cost], extra),
});
