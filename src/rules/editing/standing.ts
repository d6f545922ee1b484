import type { Catalog } from "@/data/catalog";
import type { PublishProblem } from "@/data/editing";
import type { WorkingCopy } from "@/data/material";
import type { Draft } from "@/data/unit";

import { isSameData } from "../merge";
import { charactersNamedBy } from "../publishingUnit";

import { pick } from "./shape";
import { isUnsaved } from "./workingCopy";

const UNPLAYABLE: PublishProblem["code"][] = [
  "no_lines",
  "no_speaker",
  "no_text",
  "no_coach_audio",
  "no_perform_audio",
  "no_dialogue_audio",
];

/** A draft can be tried with any other problem, such as a missing translation. */
export const stopsPreview = ({ code }: PublishProblem): boolean => UNPLAYABLE.includes(code);

/** The app measures word times and joins the dialogue by itself. */
export const needsEditor = ({ code }: PublishProblem): boolean =>
  code !== "audio_outdated" && code !== "no_dialogue_audio";

/** `changed` is published, with edits to it, its story or its characters that learners lack. */
export type Standing = "draft" | "published" | "changed";

export function standingOf(
  copy: WorkingCopy<Draft>,
  material: Pick<Catalog, "stories" | "characters">,
  catalog: Catalog | null,
): Standing {
  const summary = catalog?.units.find(({ id }) => id === copy.current.id);
  if (!catalog || !summary) return "draft";
  const isEdited = (kind: keyof typeof material, id: string) => {
    const [published, current] = [catalog, material].map((all) =>
      all[kind].find((record) => record.id === id),
    );
    return published && current && !isSameData(published, pick(current, Object.keys(published)));
  };
  const hasChanged =
    isUnsaved(copy) ||
    summary.revision !== copy.current.revision ||
    isEdited("stories", summary.story_id) ||
    charactersNamedBy(summary).some((id) => isEdited("characters", id));
  return hasChanged ? "changed" : "published";
}
