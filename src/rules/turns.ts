import type { Line } from "@/data/line";

type Part = Pick<Line, "id" | "character_id">;

/**
 * Where a Perform goes on: at the other speakers' lines that lead into the first turn still to
 * record, so that the learner hears their cue. With every turn recorded, at the end.
 */
export function resumeIndex(lines: Part[], partId: string, recordedIds: string[]): number {
  const isMine = (line: Part | undefined) => line?.character_id === partId;
  let index = lines.findIndex((line) => isMine(line) && !recordedIds.includes(line.id));
  if (index < 0) return lines.length;
  while (index > 0 && !isMine(lines[index - 1])) index--;
  return index;
}
