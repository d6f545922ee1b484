export const changed = <T extends { id: string }>(
  items: T[],
  id: string | undefined,
  change: (item: T) => T,
): T[] => items.map((item) => (item.id === id ? change(item) : item));

export const without = <T extends { id: string }>(items: T[], id: string): T[] =>
  items.filter((item) => item.id !== id);

/** Moves an item one place up (-1) or down (1), as far as the list goes. */
export function moved<T extends { id: string }>(items: T[], id: string, step: -1 | 1): T[] {
  const from = items.findIndex((item) => item.id === id);
  const [item, neighbour] = [items[from], items[from + step]];
  if (!item || !neighbour) return items;
  return items.map((each) => (each === item ? neighbour : each === neighbour ? item : each));
}
