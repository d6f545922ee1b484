import type { Line } from "@/data/line";
import { unitSchema, type Unit } from "@/data/unit";
import { catalogOf } from "@/rules/publishingCatalog";
import { summaryOf } from "@/rules/publishingUnit";

export const CLIP_BYTES = 100;

const timing = { duration_ms: 900, peaks: [], words: [] };

function lineOf(unit_id: string, order: number): Line {
  const id = `${unit_id}-l${order}`;
  const texts = ["Hello", id.replace("-", ""), "Ana"];
  return {
    id,
    unit_id,
    order,
    character_id: order % 2 ? "ana" : "ben",
    mood: null,
    caption_es: "",
    text_en: texts.join(" "),
    text_es: "Hola",
    chunks: [],
    chunk_clips: [],
    grammar_note_es: "",
    pattern: [],
    pronunciation_note_es: "",
    coach_audio_url: `course/${id}.mp3`,
    coach_timing: timing,
    character_audio_url: `course/${id}.wav`,
    character_timing: timing,
    coach_video_url: null,
    grammar_video_url: null,
    grammar_video_ms: null,
    words: texts.map((text, position) => ({
      id: `${id}-w${position}`,
      line_id: id,
      position,
      text,
      gloss_es: `«${text}»`,
      phonetic: null,
      audio_url: null,
      is_name: text === "Ana",
    })),
    exercises: [1, 2].map((n) => ({
      id: `${id}-e${n}`,
      line_id: id,
      type: "dictation",
      prompt: "",
      answer: "Hello",
      choices: null,
      alternatives: [],
      audio_url: null,
      audio_timing: null,
      explanation_es: "",
      choice_feedback: [],
    })),
  };
}

/** Two lines, and five clips of which one is shared with every other unit. */
export function smallUnit(order: number, changes: Partial<Unit> = {}): Unit {
  const id = changes.id ?? `u${order}`;
  const lines = [lineOf(id, 1), lineOf(id, 2)];
  const keys = lines.flatMap((line) => [line.coach_audio_url, line.character_audio_url]);
  return unitSchema.parse({
    v: 1,
    id,
    story_id: "story",
    level: "A1",
    order,
    revision: 1,
    status: "published",
    title_en: id,
    title_es: id,
    setting: "cafe",
    scene: "cafe",
    coach: "elena",
    is_free: order <= 2,
    premise_es: "",
    recap_es: "",
    teaser_es: "",
    can_do_es: "",
    character_ids: ["ana", "ben"],
    facts: [],
    relations: [],
    lines,
    dialogue_audio_url: "course/shared.mp3",
    dialogue_times: [],
    media: [...keys, "course/shared.mp3"].map((key) => ({ key, bytes: CLIP_BYTES })),
    ...changes,
  });
}

/** Two free units and a paid one. */
export const UNITS = [smallUnit(1), smallUnit(2), smallUnit(3)];

const stories = [{ id: "story", title: "Una historia", order: 1 }];
const characters = ["Ana", "Ben"].map((name) => ({
  id: name.toLowerCase(),
  story_id: "story",
  name,
  role_es: "Estudiante",
  photo_url: null,
  mood_photo_urls: {},
  voice_label: "",
  voice_sample_url: null,
}));

export const catalogFor = (units: Unit[]) =>
  catalogOf({ stories, characters, units: units.map(summaryOf) });
