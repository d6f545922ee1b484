import type { MediaKey } from "@/data/basics";
import { colorsFor } from "@/theme/colors";

import { sentenceOf } from "../source/tiles";
import type { VideoSource } from "../source/unitSchema";
import { scriptOf } from "../speech/script";
import type { StagedLine } from "./stage";

export function assembleVideo(
  { title, steps }: VideoSource,
  { unit, coach, studio }: StagedLine,
): Promise<MediaKey> {
  const story = studio.world.stories.find(({ id }) => id === unit.story)!;
  const { tint, main, deep, card, cue, ink } = colorsFor({
    storyOrder: story.order,
    isDark: false,
    isStage: false,
  });
  return studio.video({
    title,
    coach: coach.look,
    palette: { tint, main, deep, card, cue, ink },
    steps: steps.map(({ caption, tiles, ...delivery }) => {
      const script = scriptOf({ en: sentenceOf(tiles), ...delivery }, studio.world);
      return { caption, tiles, speech: { script, voice: coach.voice, pace: "teaching" } };
    }),
  });
}
