import { z } from "zod";

import {
  daySchema,
  idSchema,
  instantSchema,
  levelSchema,
  mediaKeySchema,
  scoreSchema,
  spanSchema,
  versionSchema,
} from "./basics";
import { wordSchema } from "./line";

// In Firestore each record that a learner writes also has `synced_at`, the server's time.

export const roleSchema = z.enum(["learner", "editor"]);

export const PLACEMENTS = ["from_zero", "knows_some"] as const;
export type Placement = (typeof PLACEMENTS)[number];

/** users/{uid}. Its lists only grow, so two devices merge by union. */
export const userSchema = z.object({
  v: versionSchema,
  id: z.string(),
  email: z.string(),
  /** Only the server writes it. */
  role: roleSchema.optional(),
  level: levelSchema,
  created_at: instantSchema,
  streak_days: z.int().min(0),
  last_active: daySchema.nullable(),
  active_days: z.array(daySchema),
  placement: z.enum(PLACEMENTS).nullable(),
  /** When `placement` was last chosen, so that the later of two devices' choices wins. */
  placed_at: instantSchema.optional(),
  /** Kept so that a unit published earlier in the order relocks nothing. */
  opened_unit_ids: z.array(idSchema),
  introduced_unit_ids: z.array(idSchema),
  /** Kept apart from performances, so that deleting one relocks nothing. */
  completed_unit_ids: z.array(idSchema),
});
export type User = z.infer<typeof userSchema>;

/** entitlements/{uid} */
export const entitlementSchema = z.object({
  v: versionSchema,
  user_id: z.string(),
  status: z.enum(["none", "active", "expired", "refunded"]),
  payment_ref: z.string(),
  expires_at: instantSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** The faces of the cards that a line added. One record holds them all, to save writes. */
const lineCardsSchema = z.object({
  level: levelSchema,
  character_id: idSchema,
  text_en: z.string(),
  words: z.array(wordSchema.omit({ line_id: true, is_name: true })),
});
export type LineCards = z.infer<typeof lineCardsSchema>;

/** users/{uid}/progress/{line_id} */
export const lineProgressSchema = z.object({
  v: versionSchema,
  user_id: z.string(),
  line_id: idSchema,
  unit_id: idSchema,
  pron_best: scoreSchema,
  passed_exercise_ids: z.array(idSchema),
  exercises_passed: z.int().min(0),
  mastered: z.boolean(),
  /** Set when the line is mastered. */
  cards: lineCardsSchema.nullable(),
  updated_at: instantSchema,
});
export type LineProgress = z.infer<typeof lineProgressSchema>;

/** users/{uid}/cards/{id}: a card's schedule, stored from its first review on. */
export const flashcardSchema = z.object({
  v: versionSchema,
  /** Made from the word and its gloss, so that every device names a card alike. */
  id: idSchema,
  user_id: z.string(),
  word_id: idSchema,
  ease: z.number().min(1.3),
  interval_days: z.int().min(1),
  due: daySchema,
  reps: z.int().min(0),
  first_shown: daySchema,
  reviewed_at: instantSchema,
});
export type Flashcard = z.infer<typeof flashcardSchema>;

/** users/{uid}/attempts/{id}, written once it has its score. */
export const attemptSchema = z.object({
  v: versionSchema,
  id: idSchema,
  user_id: z.string(),
  line_id: idSchema,
  /** Index in the line's chunks; their count stands for the full line. */
  chunk_index: z.int().min(0),
  audio_path: z.string(),
  score: scoreSchema,
  created_at: instantSchema,
});

/** users/{uid}/performances/{id} */
export const performanceSchema = z.object({
  v: versionSchema,
  id: idSchema,
  user_id: z.string(),
  unit_id: idSchema,
  character_id: idSchema,
  /** Always users/{uid}/performances/{id}.wav, and recorded before the upload. */
  audio_url: mediaKeySchema,
  duration_s: z.int().min(0),
  peaks: z.array(z.number()),
  line_times: z.array(spanSchema.extend({ line_id: idSchema })),
  status: z.enum(["recording", "saved", "uploading", "uploaded", "failed"]),
  /** The record stays as a marker, so that other devices learn of the deletion. */
  deleted: z.boolean(),
  created_at: instantSchema,
});
export type Performance = z.infer<typeof performanceSchema>;
