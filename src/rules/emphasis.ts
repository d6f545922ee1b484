export type Run = { text: string; emphasis: "none" | "bold" | "italic" };

const MARKED = /(\*\*[^*]+\*\*|\*[^*\s][^*]*\*)/;

/** Splits a note at its **bold** and *italic* marks. A stray asterisk stays as text. */
export function emphasisRuns(note: string): Run[] {
  return note
    .split(MARKED)
    .map((part, index): Run => {
      if (index % 2 === 0) return { text: part, emphasis: "none" };
      return part.startsWith("**")
        ? { text: part.slice(2, -2), emphasis: "bold" }
        : { text: part.slice(1, -1), emphasis: "italic" };
    })
    .filter((run) => run.text !== "");
}

export const withoutEmphasis = (note: string): string =>
  emphasisRuns(note)
    .map((run) => run.text)
    .join("");
