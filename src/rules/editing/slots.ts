import type { MediaKey } from "@/data/basics";
import type { Character } from "@/data/catalog";
import type { DraftLine, Exercise, Timing } from "@/data/line";
import type { Slot } from "@/data/material";

import { chunkRange } from "../writtenWords";

import type { Voice } from "./derived";
import { changed } from "./lists";

/** What a slot holds. Both are null once it is emptied. */
export type Filling = { key: MediaKey | null; timing: Timing | null };

export const NOTHING: Filling = { key: null, timing: null };

const UPLOADS = "course/uploads/";

/** Where a unit's own files lie, so that they can go when it does. */
export const uploadFolderOf = (unitId: string): string => `${UPLOADS}${unitId}/`;

const isShipped = (key: MediaKey | null) => key !== null && !key.startsWith(UPLOADS);

const withAudio = (exercise: Exercise, { key, timing }: Filling): Exercise => ({
  ...exercise,
  audio_url: key,
  audio_timing: timing,
});

/** Leaves the line's parts to be cut from the coach's new recording, in that person's voice. */
const withoutShippedParts = (line: DraftLine): DraftLine => ({
  ...line,
  chunk_clips: line.chunk_clips.filter((clip) => !isShipped(clip.audio_url)),
  words: line.words.map((word) =>
    isShipped(word.audio_url) ? { ...word, audio_url: null } : word,
  ),
  exercises: line.exercises.map((exercise) => {
    const isPart = exercise.type === "dictation" && chunkRange(line.text_en, exercise.answer);
    return isPart && isShipped(exercise.audio_url) ? withAudio(exercise, NOTHING) : exercise;
  }),
});

export const hasOwnCharacterAudio = (line: DraftLine): boolean =>
  line.character_audio_url !== null && line.character_audio_url !== line.coach_audio_url;

/** The shipped coach's MP3 cannot stand in for the character. */
export const needsOwnCharacterAudio = (line: DraftLine): boolean =>
  line.coach_audio_url !== null && line.character_audio_url === null;

/** Whether an editor has given the line this voice, in place of the shipped one or of none. */
export function isRecorded(line: DraftLine, voice: Voice): boolean {
  const key = line[`${voice}_audio_url`];
  return key !== null && !isShipped(key) && (voice === "coach" || hasOwnCharacterAudio(line));
}

/** Perform can join only a WAV, so only that serves for a character who has no recording. */
function withCharacterAudio(line: DraftLine, own: Filling): DraftLine {
  const coach = { key: line.coach_audio_url, timing: line.coach_timing };
  const { key, timing } = own.key || !coach.key?.endsWith(".wav") ? own : coach;
  return { ...line, character_audio_url: key, character_timing: timing };
}

function withCoachAudio(line: DraftLine, { key, timing }: Filling): DraftLine {
  const parts = key ? withoutShippedParts(line) : line;
  const voiced = { ...parts, coach_audio_url: key, coach_timing: timing };
  return hasOwnCharacterAudio(line) ? voiced : withCharacterAudio(voiced, NOTHING);
}

function withChunkClip(line: DraftLine, text: string, { key, timing }: Filling): DraftLine {
  const others = line.chunk_clips.filter((clip) => clip.text !== text);
  const clips = key && timing ? [{ text, audio_url: key, timing }] : [];
  return { ...line, chunk_clips: [...others, ...clips] };
}

export function lineWith(line: DraftLine, { use, part = "" }: Slot, filling: Filling): DraftLine {
  const { key, timing } = filling;
  switch (use) {
    case "coach":
      return withCoachAudio(line, filling);
    case "character":
      return withCharacterAudio(line, filling);
    case "chunk":
      return withChunkClip(line, part, filling);
    case "word":
      return { ...line, words: changed(line.words, part, (word) => ({ ...word, audio_url: key })) };
    case "exercise": {
      const exercises = changed(line.exercises, part, (each) => withAudio(each, filling));
      return { ...line, exercises };
    }
    case "coach_video":
      return { ...line, coach_video_url: key };
    case "grammar_video":
      return { ...line, grammar_video_url: key, grammar_video_ms: timing?.duration_ms ?? null };
    default:
      return line;
  }
}

export function characterWith<T extends Character>(character: T, slot: Slot, { key }: Filling): T {
  if (slot.use === "photo") return { ...character, photo_url: key };
  if (slot.use === "voice_sample") return { ...character, voice_sample_url: key };
  const portraits = Object.entries({ ...character.mood_photo_urls, [slot.part ?? ""]: key });
  return { ...character, mood_photo_urls: Object.fromEntries(portraits.filter(([, url]) => url)) };
}

/** False once the chunk, word or exercise that the slot belongs to has left the line. */
export function hasSlot(line: DraftLine, { use, part }: Slot): boolean {
  if (part === undefined) return true;
  if (use === "chunk") return line.chunks.includes(part);
  return [...line.words, ...line.exercises].some(({ id }) => id === part);
}

export const isSameSlot = (a: Slot, b: Slot): boolean =>
  a.use === b.use && a.holder_id === b.holder_id && a.part === b.part;
