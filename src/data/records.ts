import { z } from "zod";

import {
  attemptSchema,
  flashcardSchema,
  lineProgressSchema,
  performanceSchema,
  userSchema,
} from "./learner";

const recordOf = <Kind extends string, Data extends z.ZodType>(kind: Kind, data: Data) =>
  z.object({ kind: z.literal(kind), id: z.string(), data });

/** Anything that a learner writes and their devices share. `kind` is its collection. */
export const learnerRecordSchema = z.discriminatedUnion("kind", [
  recordOf("users", userSchema.omit({ role: true })),
  recordOf("progress", lineProgressSchema),
  recordOf("cards", flashcardSchema),
  recordOf("attempts", attemptSchema),
  recordOf("performances", performanceSchema),
]);
export type LearnerRecord = z.infer<typeof learnerRecordSchema>;

export type RecordKind = LearnerRecord["kind"];
export type DataOf = { [Each in LearnerRecord as Each["kind"]]: Each["data"] };

/** The collections that a device follows. Attempts only ever go up. */
export const FOLLOWED_KINDS = ["progress", "cards", "performances"] as const;
export type FollowedKind = (typeof FOLLOWED_KINDS)[number];

/** The server's time of the newest record that a device has fetched from a collection. */
export const cursorSchema = z.object({
  seconds: z.int(),
  nanoseconds: z.int(),
  /** That record's, as others may share its time. */
  id: z.string().optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export const recordKey = ({ kind, id }: { kind: RecordKind; id: string }): string =>
  `${kind}/${id}`;
