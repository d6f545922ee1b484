import { plainText } from "@/rules/editing/plainText";

/** Between what is typed in a field and what is stored. */
export type Codec<Value> = { parse: (text: string) => Value; format: (value: Value) => string };

const rowsOf = (text: string) => text.split("\n").map(plainText);

export const ONE_LINE: Codec<string> = { parse: plainText, format: (text = "") => text };

export const PARAGRAPHS: Codec<string> = {
  ...ONE_LINE,
  parse: (text) => rowsOf(text).join("\n").trim(),
};

export const ROWS: Codec<string[]> = {
  parse: (text) => rowsOf(text).filter(Boolean),
  format: (rows) => rows.join("\n"),
};

export const WHOLE_NUMBER: Codec<number> = {
  parse: (text) => Number(/\d+/.exec(text) ?? 1),
  format: String,
};

/** Dictionaries print phonetics between slashes or brackets, and the lessons add their own. */
export const PHONETICS: Codec<string | null> = {
  parse: (text) => plainText(text.replace(/[/[\]]/g, "")) || null,
  format: (phonetics) => phonetics ?? "",
};
