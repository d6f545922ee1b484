import { FORMAT_VERSION } from "@/data/basics";
import type { Character, OwnedCharacter, OwnedStory, Story } from "@/data/catalog";
import type { DraftLine, Exercise } from "@/data/line";
import type { Draft } from "@/data/unit";

import { blankExercise, withAnswers } from "./exercises";
import { dictationFor } from "./lineText";

// New records, with as much filled in as can be guessed.

export type Ownership = Pick<Draft, "id" | "owner_id">;

/** A finished line takes about 7 KB, and its draft must fit Firestore's 1 MiB. */
export const MAX_LINES = 100;

const MOST_WRONG_CHOICES = 3;

const nextOrder = (records: { order: number }[]) =>
  Math.max(0, ...records.map(({ order }) => order)) + 1;

export const newStory = (ownership: Ownership, stories: Story[]): OwnedStory => ({
  v: FORMAT_VERSION,
  ...ownership,
  title: "",
  order: nextOrder(stories),
});

export const newCharacter = (ownership: Ownership, story_id: string): OwnedCharacter => ({
  v: FORMAT_VERSION,
  ...ownership,
  story_id,
  name: "",
  role_es: "",
  photo_url: null,
  mood_photo_urls: {},
  voice_label: "",
  voice_sample_url: null,
});

/** A unit for the end of the course. Give `drafts` in course order. */
export const newDraft = (ownership: Ownership, story_id: string, drafts: Draft[]): Draft => ({
  v: FORMAT_VERSION,
  ...ownership,
  story_id,
  level: drafts.at(-1)?.level ?? "A1",
  order: nextOrder(drafts),
  title_en: "",
  title_es: "",
  setting: "cafe",
  scene: "cafe",
  coach: "elena",
  is_free: false,
  premise_es: "",
  recap_es: "",
  teaser_es: "",
  can_do_es: "",
  character_ids: [],
  facts: [],
  relations: [],
  revision: 1,
  dialogue_audio_url: null,
  dialogue_times: [],
  lines: [],
  media: [],
});

/** Whoever spoke before the last speaker, or else the first of the cast who is not that one. */
function nextSpeaker({ lines, character_ids }: Draft): string | null {
  const [last, ...earlier] = lines.map((line) => line.character_id).reverse();
  return [...earlier, ...character_ids].find((id) => id !== null && id !== last) ?? null;
}

export const newLine = (id: string, draft: Draft): DraftLine => ({
  id,
  unit_id: draft.id,
  order: draft.lines.length + 1,
  character_id: nextSpeaker(draft),
  mood: null,
  caption_es: "",
  text_en: "",
  text_es: "",
  grammar_note_es: "",
  pattern: [],
  pronunciation_note_es: "",
  coach_audio_url: null,
  coach_timing: null,
  character_audio_url: null,
  character_timing: null,
  coach_video_url: null,
  grammar_video_url: null,
  grammar_video_ms: null,
  chunks: [],
  chunk_clips: [],
  words: [],
  exercises: [],
});

function withChoices(exercise: Exercise, answer = "", others: string[] = []): Exercise {
  const wrong = [...new Set(others)].filter((choice) => choice !== answer);
  const offered = wrong.length > 0 ? wrong.slice(0, MOST_WRONG_CHOICES) : ["", ""];
  const rows = offered.map((choice) => ({ choice, feedback_es: "" }));
  return withAnswers(exercise, answer, rows);
}

/** Asks for the line's longest word, among the meanings of its others. */
function askingForWord(exercise: Exercise, line: DraftLine): Exercise {
  const [word, ...others] = line.words
    .filter(({ gloss_es, is_name }) => gloss_es !== "" && !is_name)
    .sort((a, b) => b.text.length - a.text.length);
  const prompt = word ? `¿Qué significa **${word.text}**?` : "";
  const meanings = others.map(({ gloss_es }) => gloss_es);
  return withChoices({ ...exercise, prompt }, word?.gloss_es, meanings);
}

export function newExercise(
  { id, type }: Pick<Exercise, "id" | "type">,
  line: DraftLine,
  cast: Character[],
): Exercise {
  const blank = blankExercise(id, line.id, type);
  switch (type) {
    case "dictation":
      return { ...blank, answer: dictationFor(line) };
    case "translation":
      return { ...blank, prompt: line.text_es, answer: line.text_en };
    case "voice_identify": {
      const names = cast.map(({ name }) => name);
      return withChoices(blank, cast.find((each) => each.id === line.character_id)?.name, names);
    }
    case "vocabulary":
      return askingForWord(blank, line);
    default:
      return withChoices(blank);
  }
}
