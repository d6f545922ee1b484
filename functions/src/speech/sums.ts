export function sum(values: ArrayLike<number>): number {
  let total = 0;
  for (let i = 0; i < values.length; i++) total += values[i]!;
  return total;
}

/** Zero for no values. */
export const mean = (values: ArrayLike<number>): number => sum(values) / (values.length || 1);
