import type { Line } from "@/data/line";

import { builtCourse, shippedUnits } from "../../dev/seed/shippedUnits";
import { CONTENT, mediaPath } from "../../scripts/course/paths";

export const course = {
  stories: builtCourse.stories,
  characters: builtCourse.characters,
  units: shippedUnits,
};

export const mediaFile = (key: string) => mediaPath(CONTENT, key);

/** A recording of the whole line, for `say`. */
export const voiceOf = (line: Line) => mediaFile(line.character_audio_url);
