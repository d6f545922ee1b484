import { chunkRange } from "@/rules/writtenWords";

import type { Studio } from "../media/studio";
import type { UnitFolder } from "../source/readCourse";
import type { LineSource } from "../source/unitSchema";
import { scriptOf } from "../speech/script";

/** One line with the people and the script that all its parts share. */
export function stageLine(line: LineSource, unit: UnitFolder, studio: Studio) {
  const coach = studio.world.cast.coaches[unit.coach];
  const script = scriptOf(line, studio.world);
  return {
    id: `${unit.id}_${line.id}`,
    line,
    unit,
    studio,
    coach,
    script,
    /** The coach says a run of the line's words with the tune that they have in the line. */
    sayPart(text: string) {
      const { from, to } = chunkRange(line.en, text)!;
      return studio.speech({
        script: script.slice(from, to),
        voice: coach.voice,
        pace: "teaching",
      });
    },
  };
}

export type StagedLine = ReturnType<typeof stageLine>;
