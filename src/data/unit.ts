import { z } from "zod";

import { idSchema, levelSchema, mediaKeySchema, spanSchema, versionSchema } from "./basics";
import { draftLineSchema, lineSchema } from "./line";

export const SETTINGS = ["university", "office", "cafe", "other"] as const;

export const SCENES = [
  "classroom",
  "campus",
  "doorstep",
  "phone",
  "cafe",
  "concert",
  "street",
  "office",
  "airport",
  "puebla",
] as const;
export type SceneName = (typeof SCENES)[number];

export const COACHES = ["elena", "marco"] as const;
export type Coach = (typeof COACHES)[number];
export const COACH_NAMES: Record<Coach, string> = { elena: "Elena", marco: "Marco" };

export const mediaFileSchema = z.object({ key: mediaKeySchema, bytes: z.int().min(0) });
export type MediaFile = z.infer<typeof mediaFileSchema>;

/** What anyone signed in may know of a unit, paid or not. */
export const unitHeadSchema = z.object({
  id: idSchema,
  story_id: idSchema,
  level: levelSchema,
  /** Place in the whole course, not within the story. */
  order: z.int(),
  title_en: z.string(),
  title_es: z.string(),
  setting: z.enum(SETTINGS),
  scene: z.enum(SCENES),
  coach: z.enum(COACHES),
  is_free: z.boolean(),
  /** One sentence that sets the scene. */
  premise_es: z.string(),
  recap_es: z.string(),
  teaser_es: z.string(),
  /** A whole sentence that begins «Ya puedes». */
  can_do_es: z.string(),
  character_ids: z.array(idSchema),
  /** Facts and relations reach a character's page once this unit is performed. */
  facts: z.array(z.object({ character_id: idSchema, text_es: z.string() })),
  /** `relation_es` is what the other is to the character. A later unit's entry replaces it. */
  relations: z.array(
    z.object({ character_id: idSchema, other_id: idSchema, relation_es: z.string() }),
  ),
  /** Rises by one with each save of the draft. */
  revision: z.int().min(1),
});

/** drafts/{id} */
export const draftSchema = unitHeadSchema.extend({
  v: versionSchema,
  owner_id: z.string().nullable(),
  dialogue_audio_url: mediaKeySchema.nullable(),
  /** Where each line lies in the dialogue's audio. */
  dialogue_times: z.array(spanSchema),
  lines: z.array(draftLineSchema),
  /** A key is listed before its upload, since a MediaStore cannot list. */
  media: z.array(mediaFileSchema),
});
export type Draft = z.infer<typeof draftSchema>;

/** units/{id}: the server's copy of a checked draft. Its `media` lists only what it plays. */
export const unitSchema = draftSchema.omit({ owner_id: true }).extend({
  status: z.literal("published"),
  dialogue_audio_url: mediaKeySchema,
  lines: z.array(lineSchema),
});
export type Unit = z.infer<typeof unitSchema>;
