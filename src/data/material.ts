import { z } from "zod";

import { idSchema } from "./basics";
import {
  ownedCharacterSchema,
  ownedStorySchema,
  type OwnedCharacter,
  type OwnedStory,
} from "./catalog";
import { draftLineSchema } from "./line";
import { draftSchema, mediaFileSchema, type Draft } from "./unit";

/** What editors write, by collection. */
export type Material = { stories: OwnedStory; characters: OwnedCharacter; drafts: Draft };
export type Kind = keyof Material;
export type Address<K extends Kind = Kind> = { kind: K; id: string };

/** A draft names the other two, so they are saved before it. */
export const KINDS = ["stories", "characters", "drafts"] as const;

export const MATERIAL_SCHEMAS: { [K in Kind]: z.ZodType<Material[K]> } = {
  stories: ownedStorySchema,
  characters: ownedCharacterSchema,
  drafts: draftSchema,
};

/** What another window wrote in fields that this one changed too. `path` leads to their holder. */
export const conflictSchema = z.object({
  path: z.array(z.string()),
  theirs: z.record(z.string(), z.unknown()),
  /** Those of their text, where that is a line's English. */
  words: draftLineSchema.shape.words.optional(),
});
export type Conflict = z.infer<typeof conflictSchema>;

/** `current` is the very object in `saved` for as long as there is nothing to send. */
export type WorkingCopy<T> = { saved: T | null; current: T; conflicts: Conflict[] };

/** A place for one file. `part` is a chunk's text, a word's or exercise's id, or a mood. */
const slotSchema = z.object({
  use: z.enum([
    "coach",
    "character",
    "chunk",
    "word",
    "exercise",
    "coach_video",
    "grammar_video",
    "photo",
    "mood_photo",
    "voice_sample",
  ]),
  /** A line or a character. */
  holder_id: idSchema,
  part: z.string().optional(),
});
export type Slot = z.infer<typeof slotSchema>;

/** A file on the device that is on its way to a slot. A picture has no timing. */
export const uploadSchema = mediaFileSchema.extend({
  id: idSchema,
  unit_id: idSchema,
  slot: slotSchema,
  timing: draftLineSchema.shape.coach_timing,
});
export type Upload = z.infer<typeof uploadSchema>;
