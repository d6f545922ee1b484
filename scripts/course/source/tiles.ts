export type Tile = { text: string; isCue: boolean };

/** Reads a row such as "**Is** | this seat | free?". */
export const tilesOf = (row: string): Tile[] =>
  row
    .split("|")
    .map((tile) => ({ text: tile.replaceAll("*", "").trim(), isCue: tile.includes("**") }));

export const sentenceOf = (row: string): string =>
  tilesOf(row)
    .map((tile) => tile.text)
    .join(" ");
