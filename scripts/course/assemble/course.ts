import type { MediaKey } from "@/data/basics";
import type { Character } from "@/data/catalog";
import { MOODS } from "@/data/line";

import { CommandError } from "../../command";
import { builtCourseSchema, type BuiltCourse } from "../builtCourse";
import { Shelf } from "../media/shelf";
import { createStudio, type Studio } from "../media/studio";
import type { CourseSource } from "../source/readCourse";
import { scriptOf } from "../speech/script";
import { assembleUnit, compressionFor } from "./unit";

/** By person, coaches included, and then by mood. */
type Portraits = Record<string, Record<string, MediaKey>>;

export type Assembly = { course: BuiltCourse; portraits: Portraits };

async function recordOf<Key extends string, Value>(
  keys: readonly Key[],
  valueOf: (key: Key) => Promise<Value>,
) {
  return Object.fromEntries(
    await Promise.all(keys.map(async (key) => [key, await valueOf(key)] as const)),
  );
}

function assemblePortraits(studio: Studio): Promise<Portraits> {
  const { characters, coaches } = studio.world.cast;
  const people = new Map([...Object.entries(coaches), ...Object.entries(characters)]);
  return recordOf([...people.keys()], (id) =>
    recordOf(MOODS, (mood) => studio.portrait(people.get(id)!.look, mood)),
  );
}

async function assembleCharacter(
  id: string,
  portraits: Portraits,
  studio: Studio,
): Promise<Character> {
  const { story, name, role, voice, voice_label, sample } = studio.world.cast.characters[id]!;
  const script = scriptOf({ en: sample }, studio.world);
  return {
    id,
    story_id: story,
    name,
    role_es: role,
    photo_url: portraits[id]!.smile!,
    mood_photo_urls: portraits[id]!,
    voice_label,
    voice_sample_url: await studio.speech({ script, voice, pace: "acting" }),
  };
}

/** Turns the checked YAML into the app's records, taking their media from the shelf. */
export async function assembleCourse(source: CourseSource, shelf: Shelf): Promise<Assembly> {
  const studio = createStudio(shelf, source);
  const portraits = await assemblePortraits(studio);
  const characters = await Promise.all(
    Object.keys(source.cast.characters).map((id) => assembleCharacter(id, portraits, studio)),
  );
  const drafts = await Promise.all(
    source.units.map((unit) =>
      assembleUnit(unit, createStudio(shelf, source, compressionFor(unit))),
    ),
  );
  return {
    course: builtCourseSchema.parse({ stories: source.stories, characters, drafts }),
    portraits,
  };
}

/** The same from the media that is already built, so that no system program is needed. */
export function assembleAsBuilt(source: CourseSource, content: string): Promise<Assembly> {
  const advice = "The YAML has changed since the last build; run `npm run course:build`.";
  const refuse = () => Promise.reject(new CommandError(advice));
  return assembleCourse(source, new Shelf(content, refuse));
}
