export type Path = readonly PropertyKey[];

/** Something wrong in a document, at the value that `at` leads to. */
export type Flaw = { at: Path; cause: string };

export function* under(parent: Path, flaws: Iterable<Flaw>): Iterable<Flaw> {
  for (const { at, cause } of flaws) yield { at: [...parent, ...at], cause };
}

/** Flags each item of a list whose `key` an earlier item already has. */
export function* repeats<Item>(items: Item[], key: keyof Item & string): Iterable<Flaw> {
  for (const [i, item] of items.entries()) {
    if (items.findIndex((other) => other[key] === item[key]) < i) {
      yield { at: [i, key], cause: `the ${key} "${item[key]}" is used twice` };
    }
  }
}
