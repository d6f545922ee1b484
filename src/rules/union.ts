/** Sorted, so that two devices that hold the same members store the same list. */
export const union = (a: string[], b: string[]): string[] => [...new Set([...a, ...b])].sort();
