import type { Line } from "@/data/line";

const LINES_PER_SCENE = 3;

export const closesScene = ({ order }: Pick<Line, "order">): boolean =>
  order % LINES_PER_SCENE === 0;

/** The first line after this one that still needs work, going round to those left behind. */
export function nextLine<L extends Pick<Line, "order">>(
  lines: L[],
  { order }: L,
  needsWork: (line: L) => boolean,
): L | undefined {
  const left = lines.filter((line) => line.order !== order && needsWork(line));
  return left.find((line) => line.order > order) ?? left[0];
}
