export const changed = <T extends { id: string }>(
  items: T[],
  id: string,
  change: (item: T) => T,
): T[] => items.map((item) => (item.id === id ? change(item) : item));

export const without = <T extends { id: string }>(items: T[], id: string): T[] =>
  items.filter((item) => item.id !== id);

/** One place up or down. */
export type Step = -1 | 1;

export function moved<T extends { id: string }>(items: T[], id: string, step: Step): T[] {
  const from = items.findIndex((item) => item.id === id);
  const [item, neighbour] = [items[from], items[from + step]];
  if (!item || !neighbour) return items;
  return items.map((each) => (each === item ? neighbour : each === neighbour ? item : each));
}
