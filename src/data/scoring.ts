import { z } from "zod";

import { idSchema, scoreSchema, spanSchema } from "./basics";

/** The usual slips of Spanish speakers, each named for the sound that was wanted. */
export const SLIPS = [
  "sheep",
  "ship",
  "fool",
  "full",
  "cat",
  "cut",
  "bed",
  "boat",
  "bought",
  "v",
  "b",
  "z",
  "s",
  "sh",
  "ch",
  "j",
  "y",
  "th_voiced",
  "th_voiceless",
  "h",
  "e_before_s",
  "dropped_ending",
] as const;
export type Slip = (typeof SLIPS)[number];

/** Written words of a line, from `from` up to but not including `to`. */
export const wordRangeSchema = z.object({ from: z.int().min(0), to: z.int().min(1) });
export type WordRange = z.infer<typeof wordRangeSchema>;

export const takeRequestSchema = z.object({
  unit_id: idSchema,
  line_id: idSchema,
  /** Null for the full line. */
  range: wordRangeSchema.nullable(),
  /** Editors only: look the line up in the draft. */
  draft: z.boolean(),
  wav_base64: z.string(),
});
export type TakeRequest = z.infer<typeof takeRequestSchema>;

const heardWordSchema = z.object({
  mark: z.enum(["clear", "polish", "missed"]),
  /** Set only when the audio shows which sound slipped. */
  slip: z.enum(SLIPS).nullable(),
  /** Where the word lies in the take; null if it was left out. */
  span: spanSchema.nullable(),
});
export type HeardWord = z.infer<typeof heardWordSchema>;

/** The scoring function answers with this, or with null for a silent or too short take. */
export const takeScoreSchema = z.object({
  score: scoreSchema,
  transcript: z.string(),
  /** One entry for each written word that was asked for. */
  words: z.array(heardWordSchema),
  /** Index in `words` of the one that most needs work. */
  weakest: z.int().nullable(),
});
export type TakeScore = z.infer<typeof takeScoreSchema>;
