import { z } from "zod";

/** Every stored record carries this as `v`, so that a later release can migrate it. */
export const FORMAT_VERSION = 1;
export const versionSchema = z.literal(FORMAT_VERSION);

/** Safe as a Firestore document id and as a file name. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** A name in the MediaStore. The extension stays, as Apple's player picks its decoder by it. */
export const mediaKeySchema = z
  .string()
  .max(300)
  .regex(/^(course|users\/[\w-]+)(\/[\w-]+)+\.[a-z0-9]{2,4}$/);
export type MediaKey = z.infer<typeof mediaKeySchema>;

export const LEVELS = ["A1", "A2", "B1", "B2"] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

/** An instant, as `Date.toISOString` writes it. */
export const instantSchema = z.iso.datetime();

/** A day on the learner's own calendar. */
export const daySchema = z.iso.date();

export const spanSchema = z.object({ start_ms: z.number().min(0), end_ms: z.number().min(0) });
export type Span = z.infer<typeof spanSchema>;

export const scoreSchema = z.int().min(0).max(100);
