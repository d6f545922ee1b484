export type Chance = ReturnType<typeof seededChance>;

/** The Park–Miller generator, so that every run draws the same takes. */
export function seededChance(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_000_003) % modulus;
  const between = (low: number, high: number) => {
    state = (state * 48_271) % modulus;
    return low + ((high - low) * state) / modulus;
  };
  const below = (count: number) => Math.floor(between(0, count));
  return { between, below, pick: <Item>(items: readonly Item[]) => items[below(items.length)]! };
}
