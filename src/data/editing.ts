import { z } from "zod";

import { idSchema } from "./basics";
import { roleSchema } from "./learner";

const publishProblemSchema = z.object({
  code: z.enum([
    // Of the unit.
    "no_title",
    "unknown_story",
    "untitled_story",
    "no_lines",
    "one_speaker",
    "no_dialogue_audio",
    "foreign_media",
    "course_full",
    // Of a line's speaker, or without `line_id`, of a fact or relation.
    "unknown_character",
    // Of a line.
    "line_id_taken",
    "no_speaker",
    "unnamed_speaker",
    "no_text",
    "no_translation",
    "no_coach_audio",
    "no_perform_audio",
    "audio_outdated",
    "too_long",
    "chunk_not_in_line",
    // Of an exercise.
    "no_prompt",
    "no_answer",
    "answer_not_in_choices",
    "repeated_choice",
    "one_choice",
    "unheard_dictation",
  ]),
  line_id: idSchema.optional(),
  exercise_id: idSchema.optional(),
});
export type PublishProblem = z.infer<typeof publishProblemSchema>;

/** What `publishUnit` and `unpublishUnit` take. */
export const unitRequestSchema = z.object({ unit_id: idSchema });

/** What `publishUnit` answers. No problems means that the unit is published. */
export const publishResultSchema = z.object({ problems: z.array(publishProblemSchema) });
export type PublishResult = z.infer<typeof publishResultSchema>;

/** What `setRole` takes. */
export const roleRequestSchema = z.object({
  email: z.string().trim().toLowerCase().max(320),
  role: roleSchema,
});
export type Role = z.infer<typeof roleSchema>;
