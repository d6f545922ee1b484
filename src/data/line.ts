import { z } from "zod";

import { idSchema, mediaKeySchema, spanSchema } from "./basics";

export const MOODS = ["smile", "calm", "cute", "concerned", "suspicious", "tired"] as const;
export const moodSchema = z.enum(MOODS);
export type Mood = z.infer<typeof moodSchema>;

/** Measured when a clip is made, because a phone cannot decode compressed audio to find out. */
const timingSchema = z.object({
  duration_ms: z.number().positive(),
  /** Bar heights of the waveform, 0 to 100. */
  peaks: z.array(z.number()),
  /** One span for each written word of the clip's text. */
  words: z.array(spanSchema),
});
export type Timing = z.infer<typeof timingSchema>;

export const wordSchema = z.object({
  id: idSchema,
  line_id: idSchema,
  /** Index among the line's written words. */
  position: z.int().min(0),
  text: z.string(),
  gloss_es: z.string(),
  /** IPA, without slashes. */
  phonetic: z.string().nullable(),
  audio_url: mediaKeySchema.nullable(),
  is_name: z.boolean(),
});
export type Word = z.infer<typeof wordSchema>;

export const EXERCISE_TYPES = [
  "dictation",
  "voice_identify",
  "grammar",
  "vocabulary",
  "translation",
  "comprehension",
] as const;

const exerciseSchema = z.object({
  id: idSchema,
  line_id: idSchema,
  type: z.enum(EXERCISE_TYPES),
  /** The question; for a translation, the Spanish to put into English. */
  prompt: z.string(),
  /** Null for dictation and translation, which are typed. */
  choices: z.array(z.string()).nullable(),
  answer: z.string(),
  /** Other right translations. */
  alternatives: z.array(z.string()),
  /** Without one, dictation and voice_identify play their line. */
  audio_url: mediaKeySchema.nullable(),
  audio_timing: timingSchema.nullable(),
  explanation_es: z.string(),
  choice_feedback: z.array(z.object({ choice: z.string(), feedback_es: z.string() })),
});
export type Exercise = z.infer<typeof exerciseSchema>;

/** Notes, prompts and feedback may mark text as **bold** or *italic*. */
export const draftLineSchema = z.object({
  id: idSchema,
  unit_id: idSchema,
  /** Counts from 1, in the order of the unit's `lines`. */
  order: z.int(),
  character_id: idSchema.nullable(),
  mood: moodSchema.nullable(),
  caption_es: z.string(),
  text_en: z.string(),
  text_es: z.string(),
  grammar_note_es: z.string(),
  /** Rows of word tiles under the grammar note, such as "**Is** | this seat | free?". */
  pattern: z.array(z.string()),
  pronunciation_note_es: z.string(),
  coach_audio_url: mediaKeySchema.nullable(),
  coach_timing: timingSchema.nullable(),
  /** A 16 kHz mono WAV, which Perform joins with the learner's takes. */
  character_audio_url: mediaKeySchema.nullable(),
  character_timing: timingSchema.nullable(),
  coach_video_url: mediaKeySchema.nullable(),
  grammar_video_url: mediaKeySchema.nullable(),
  grammar_video_ms: z.number().nullable(),
  /** Runs of the line's own words, in drill order. The full line is not among them. */
  chunks: z.array(z.string()),
  /** A chunk without a clip is cut from the coach's line by its word times. */
  chunk_clips: z.array(
    z.object({ text: z.string(), audio_url: mediaKeySchema, timing: timingSchema }),
  ),
  words: z.array(wordSchema),
  exercises: z.array(exerciseSchema),
});
export type DraftLine = z.infer<typeof draftLineSchema>;

export const lineSchema = draftLineSchema.extend({
  character_id: idSchema,
  coach_audio_url: mediaKeySchema,
  coach_timing: timingSchema,
  character_audio_url: mediaKeySchema,
  character_timing: timingSchema,
});
export type Line = z.infer<typeof lineSchema>;
