import { LEVELS, type Level } from "@/data/basics";

export const isLevelAbove = (a: Level, b: Level): boolean => LEVELS.indexOf(a) > LEVELS.indexOf(b);

export const higherLevel = (a: Level, b: Level): Level => (isLevelAbove(a, b) ? a : b);

/** The first level with a unit left to perform. It never passes the course's last level. */
export function levelReached(units: { id: string; level: Level }[], completedIds: string[]): Level {
  const next = units.find((unit) => !completedIds.includes(unit.id));
  return (next ?? units.at(-1))?.level ?? LEVELS[0];
}
