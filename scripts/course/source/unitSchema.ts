import { z } from "zod";

import { levelSchema } from "@/data/basics";
import { moodSchema } from "@/data/line";
import { COACHES, SCENES, SETTINGS } from "@/data/unit";

import { arpabet, flag, order, slug, text } from "./fields";
import { tilesOf } from "./tiles";

const MAX_TILES = 5;

const meaningSchema = z.preprocess(
  (meaning) => (typeof meaning === "string" ? { gloss: meaning } : meaning),
  z.strictObject({ gloss: text, name: flag, arpabet: arpabet.optional() }),
);

const wordSchema = z
  .record(z.string(), meaningSchema, "must be written `word: gloss`")
  .refine((entry) => Object.keys(entry).length === 1, "must hold one word")
  .transform((entry) => Object.entries(entry).map(([en, meaning]) => ({ en, ...meaning }))[0]!);

/** How a synthetic voice says a text, where the rules alone would get it wrong. */
const deliverySchema = z.strictObject({
  stress: z.array(text).optional(),
  tune: z.enum(["rise", "fall"]).optional(),
});
export type Delivery = z.infer<typeof deliverySchema>;

const tileRow = text.refine(
  (row) => tilesOf(row).every((tile) => tile.text !== ""),
  "has an empty tile",
);

const stepSchema = deliverySchema.extend({
  caption: text.refine(
    (caption) => caption.replaceAll("*", "").length <= 80,
    "is longer than 80 characters",
  ),
  tiles: tileRow.refine((row) => tilesOf(row).length <= MAX_TILES, `are more than ${MAX_TILES}`),
});

const videoSchema = z.strictObject({ title: text, steps: z.array(stepSchema).min(1) });
export type VideoSource = z.infer<typeof videoSchema>;

const why = text.default("");

const exerciseSchema = z.discriminatedUnion("type", [
  z.strictObject({ type: z.literal("dictation"), answer: text, why }),
  z.strictObject({ type: z.literal("voice_identify"), speaker: slug, says: text, why }),
  z.strictObject({
    type: z.literal("translation"),
    prompt: text,
    answer: text,
    also: z.array(text).default([]),
    why,
  }),
  z.strictObject({
    type: z.enum(["grammar", "vocabulary", "comprehension"]),
    prompt: text,
    answer: text,
    wrong: z
      .record(text, text)
      .refine((wrong) => [2, 3].includes(Object.keys(wrong).length), "needs two or three choices"),
    why,
  }),
]);
export type ExerciseSource = z.infer<typeof exerciseSchema>;

const lineSchema = deliverySchema.extend({
  id: slug,
  speaker: slug,
  mood: moodSchema.optional(),
  caption: text.default(""),
  en: text,
  es: text,
  grammar: text,
  pattern: z.array(tileRow).max(2).default([]),
  pronunciation: text,
  chunks: z.array(text).max(3),
  words: z.array(wordSchema).min(1),
  video: videoSchema.optional(),
  exercises: z.array(exerciseSchema),
});
export type LineSource = z.infer<typeof lineSchema>;

export const unitSourceSchema = z.strictObject({
  id: slug,
  story: slug,
  order,
  level: levelSchema,
  free: flag,
  coach: z.enum(COACHES),
  setting: z.enum(SETTINGS),
  scene: z.enum(SCENES),
  title_en: text,
  title_es: text,
  premise: text,
  recap: text,
  teaser: text,
  can_do: text,
  teaches: z.strictObject({ language: text, sounds: text }),
  facts: z.record(slug, text),
  relations: z.record(slug, z.record(slug, text)).default({}),
  lines: z.array(lineSchema).min(1),
});
export type UnitSource = z.infer<typeof unitSourceSchema>;

/** In the order in which they first speak. */
export const speakersOf = (unit: UnitSource): string[] => [
  ...new Set(unit.lines.map((line) => line.speaker)),
];
