import { z } from "zod";

import { isPhone } from "../phonetics/phones";

// YAML is read with every scalar as text, so that `no`, `13` and `4.50` stay as they were typed.

export const text = z.string().trim().min(1, "is empty");

export const flag = z.stringbool({ error: "must be true or false" }).default(false);

export const number = z.coerce.number("must be a number").positive("must be above 0");

export const order = number.int("must be a whole number");

/** Built ids join these with underscores, so an id with one could collide with another. */
export const slug = z
  .string()
  .regex(/^[a-z0-9][a-z0-9-]{0,39}$/, "must be at most 40 small letters, digits and hyphens");

export const arpabet = text
  .transform((phones) => phones.toUpperCase().split(/\s+/))
  .refine(
    (phones) => phones.every(isPhone),
    "must be ARPAbet with a stress digit on each vowel, such as R EH1 D",
  );
