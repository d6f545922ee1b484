import { schema as openPeeps, type Options } from "@dicebear/open-peeps";
import { z } from "zod";

import { COACHES } from "@/data/unit";

import { arpabet, number, order, slug, text } from "./fields";

export const storiesSchema = z.array(z.strictObject({ id: slug, title: text, order }));
export type StorySource = z.infer<typeof storiesSchema>[number];

/** Words are looked up in small letters without accents, however a writer spelt them here. */
const headword = z
  .string()
  .toLowerCase()
  .normalize("NFKD")
  .overwrite((word) => word.replace(/\p{M}/gu, ""));

export const pronunciationsSchema = z.strictObject({
  words: z.record(headword, arpabet),
  weak: z.record(headword, arpabet),
  weak_before_vowel: z.record(headword, arpabet),
});
export type Pronunciations = z.infer<typeof pronunciationsSchema>;

/** DiceBear leaves out a part that it does not know, so its own list is checked here. */
function drawnPart<Part extends "head" | "accessories" | "facialHair">(part: Part) {
  const listed = z.object({ items: z.object({ enum: z.array(z.string()) }) });
  const names = listed.parse(openPeeps.properties?.[part]).items.enum;
  return z.custom<NonNullable<Options[Part]>[number]>(
    (name) => names.includes(String(name)),
    `must be one of ${names.join(", ")}`,
  );
}

const colour = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{6}$/, "must be six hexadecimal digits, with no #");

const lookSchema = z.strictObject({
  head: drawnPart("head"),
  skin: colour,
  clothes: colour,
  hair: colour.default("2c1b18"),
  glasses: drawnPart("accessories").optional(),
  beard: drawnPart("facialHair").optional(),
  /** Per cent of the picture's height, to make room for tall hair. */
  lowered: number.max(10).optional(),
});
export type Look = z.infer<typeof lookSchema>;

const voiceSchema = z.strictObject({
  /** One of the CMU ARCTIC speakers whom flite and Festival model. */
  base: z.enum(["slt", "rms", "awb"]),
  /** Above 1 the speaker sounds smaller, and below it larger. */
  formants: number.min(0.8).max(1.3).default(1),
  /** The middle of the speaker's range, in hertz. */
  pitch: number.min(80).max(260),
});
export type Voice = z.infer<typeof voiceSchema>;

const personSchema = z.strictObject({ look: lookSchema, voice: voiceSchema });

export const castSchema = z.strictObject({
  characters: z.record(
    slug,
    personSchema.extend({ name: text, story: slug, role: text, voice_label: text, sample: text }),
  ),
  coaches: z.record(z.enum(COACHES), personSchema),
});
export type Cast = z.infer<typeof castSchema>;
