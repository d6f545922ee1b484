import { z } from "zod";

import { idSchema, instantSchema, scoreSchema } from "./basics";
import { wordRangeSchema } from "./scoring";

// Records that stay on one device.

export const preferencesSchema = z.object({
  language: z.enum(["es", "en"]).default("es"),
  wifiOnly: z.boolean().default(true),
  dialogueSpeed: z.number().positive().default(1),
  subtitles: z.enum(["both", "english", "spanish", "none"]).default("both"),
  performPrompt: z.enum(["english", "spanish", "none"]).default("english"),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const identitySchema = z.object({ uid: z.string(), email: z.string() });
export type Identity = z.infer<typeof identitySchema>;

/** Where «Continuar» resumes within a unit. */
export const placeSchema = z.object({
  line_id: idSchema,
  stage: z.enum(["lesson", "drill", "exercises"]),
  step: z.int().min(0),
});
export type Place = z.infer<typeof placeSchema>;

/** A drill take that has no score yet. Its id becomes its Attempt's. */
export const pendingTakeSchema = z.object({
  id: idSchema,
  unit_id: idSchema,
  line_id: idSchema,
  chunk_index: z.int().min(0),
  /** Null for the full line. */
  range: wordRangeSchema.nullable(),
  audio_path: z.string(),
  created_at: instantSchema,
});
export type PendingTake = z.infer<typeof pendingTakeSchema>;

/** What came of a line's pending takes, kept until the learner has seen it. */
export const lateScoreSchema = z.object({
  unit_id: idSchema,
  line_id: idSchema,
  text_en: z.string(),
  /** Null if the scorer heard nothing or refused the take. */
  score: scoreSchema.nullable(),
});
export type LateScore = z.infer<typeof lateScoreSchema>;

export const bestTakeSchema = z.object({ path: z.string(), score: scoreSchema });
export type BestTake = z.infer<typeof bestTakeSchema>;

/** A Perform in progress. Its id becomes its Performance's. */
export const recitalSchema = z.object({
  id: idSchema,
  character_id: idSchema,
  /** The path of each turn recorded so far, by line id. */
  turns: z.record(idSchema, z.string()),
});
export type Recital = z.infer<typeof recitalSchema>;

export const downloadSchema = z.object({
  /** The unit's revision whose files are all here; null until a first download ends. */
  revision: z.int().nullable(),
  /** Whether every file came inside the app, so that there is nothing to remove. */
  included: z.boolean(),
  /** The learner let this one download, until it ends, use mobile data. */
  anyNetwork: z.boolean().optional(),
});
export type Download = z.infer<typeof downloadSchema>;
