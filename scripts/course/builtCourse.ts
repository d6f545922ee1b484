import { readFileSync } from "node:fs";

import { z } from "zod";

import { characterSchema, storySchema } from "@/data/catalog";
import { draftSchema } from "@/data/unit";

import { builtPaths } from "./paths";

/** content/built/course.json */
export const builtCourseSchema = z.object({
  stories: z.array(storySchema),
  characters: z.array(characterSchema),
  drafts: z.array(draftSchema.omit({ owner_id: true })),
});
export type BuiltCourse = z.infer<typeof builtCourseSchema>;

export const readBuiltCourse = (content: string): BuiltCourse =>
  builtCourseSchema.parse(JSON.parse(readFileSync(builtPaths(content).course, "utf8")));
