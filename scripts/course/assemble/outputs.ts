import path from "node:path";

import { format } from "prettier";

import type { Assembly } from "./course";

/** Wide enough that a word or a waveform takes one line of a diff. */
export const courseJson = ({ course }: Assembly): Promise<string> =>
  format(JSON.stringify(course), { parser: "json", printWidth: 600 });

/** The module through which the app carries the portraits, the voice samples and the free units. */
export function bundledModule({ course, portraits }: Assembly): string {
  const keys = new Set([
    ...Object.values(portraits).flatMap((moods) => Object.values(moods)),
    ...course.characters.flatMap((character) => character.voice_sample_url ?? []),
    ...course.drafts.flatMap((unit) => (unit.is_free ? unit.media.map(({ key }) => key) : [])),
  ]);
  const assets = [...keys]
    .sort()
    .map((key) => `  "${key}": require("./media/${path.basename(key)}"),`);
  const people = Object.keys(portraits).map((id) => `"${id}"`);
  return `// Written by \`npm run course:build\`. Do not edit.
import type { Mood } from "@/data/line";

export const bundledMedia: Record<string, number> = {
${assets.join("\n")}
};

type Person = ${people.join(" | ")};

export const portraitKeys: Record<Person, Record<Mood, string>> = ${JSON.stringify(portraits, null, 2)};
`;
}
