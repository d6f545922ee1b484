import { z } from "zod";

import { idSchema, mediaKeySchema, versionSchema } from "./basics";
import { moodSchema, wordSchema } from "./line";
import { unitHeadSchema } from "./unit";

export const storySchema = z.object({ id: idSchema, title: z.string(), order: z.int() });
export type Story = z.infer<typeof storySchema>;

export const characterSchema = z.object({
  id: idSchema,
  story_id: idSchema,
  name: z.string(),
  role_es: z.string(),
  photo_url: mediaKeySchema.nullable(),
  /** Cut-out drawings that face right. Empty for a character who has only a photo. */
  mood_photo_urls: z.partialRecord(moodSchema, mediaKeySchema),
  voice_label: z.string(),
  voice_sample_url: mediaKeySchema.nullable(),
});
export type Character = z.infer<typeof characterSchema>;

const ownership = { v: versionSchema, owner_id: z.string().nullable() };

/** stories/{id} */
export const ownedStorySchema = storySchema.extend(ownership);
export type OwnedStory = z.infer<typeof ownedStorySchema>;

/** characters/{id} */
export const ownedCharacterSchema = characterSchema.extend(ownership);
export type OwnedCharacter = z.infer<typeof ownedCharacterSchema>;

export const unitSummarySchema = unitHeadSchema.extend({
  line_ids: z.array(idSchema),
  media_bytes: z.int(),
});
export type UnitSummary = z.infer<typeof unitSummarySchema>;

/** catalog/course: all that the map and the cast pages show, in one read. */
export const catalogSchema = z.object({
  v: versionSchema,
  stories: z.array(storySchema),
  characters: z.array(characterSchema),
  /** In course order: by level, then by `order`. */
  units: z.array(unitSummarySchema),
});
export type Catalog = z.infer<typeof catalogSchema>;

/** One word with one gloss, and the first line that uses it so. */
const dictionaryEntrySchema = wordSchema
  .omit({ id: true, position: true })
  .extend({ unit_id: idSchema });
export type DictionaryEntry = z.infer<typeof dictionaryEntrySchema>;

/** catalog/dictionary. It holds no line's text, since paid lines are not for everyone. */
export const dictionarySchema = z.object({
  v: versionSchema,
  entries: z.array(dictionaryEntrySchema),
});
