import { FORMAT_VERSION } from "@/data/basics";
import { mediaPlayedBy, type DraftContent } from "@/rules/publishingUnit";

import type { Compression } from "../media/audio";
import type { Studio } from "../media/studio";
import type { UnitFolder } from "../source/readCourse";
import { speakersOf } from "../source/unitSchema";
import { assembleLine } from "./line";
import { stageLine } from "./stage";

/** A word costs about 25 KB over all its clips, and a unit's download must stay within 3 MB. */
const MOST_WORDS_AT_FULL_RATE = 120;

export const compressionFor = ({ lines }: UnitFolder): Compression =>
  lines.flatMap((line) => line.words).length > MOST_WORDS_AT_FULL_RATE ? "small_mp3" : "mp3";

export async function assembleUnit(unit: UnitFolder, studio: Studio): Promise<DraftContent> {
  const lines = await Promise.all(
    unit.lines.map((line) => assembleLine(stageLine(line, unit, studio))),
  );
  const dialogue = await studio.dialogue(lines);
  const draft: DraftContent = {
    v: FORMAT_VERSION,
    id: unit.id,
    story_id: unit.story,
    level: unit.level,
    order: unit.order,
    title_en: unit.title_en,
    title_es: unit.title_es,
    setting: unit.setting,
    scene: unit.scene,
    coach: unit.coach,
    is_free: unit.free,
    premise_es: unit.premise,
    recap_es: unit.recap,
    teaser_es: unit.teaser,
    can_do_es: unit.can_do,
    character_ids: speakersOf(unit),
    facts: Object.entries(unit.facts).map(([character_id, text_es]) => ({ character_id, text_es })),
    relations: Object.entries(unit.relations).flatMap(([character_id, others]) =>
      Object.entries(others).map(([other_id, relation_es]) => ({
        character_id,
        other_id,
        relation_es,
      })),
    ),
    revision: 1,
    dialogue_audio_url: dialogue.key,
    dialogue_times: dialogue.times,
    lines,
    media: [],
  };
  const media = mediaPlayedBy(draft).map((key) => ({ key, bytes: studio.shelf.sizeOf(key) }));
  return { ...draft, media };
}
