import type { MediaKey } from "@/data/basics";
import { unitSummarySchema, type UnitSummary } from "@/data/catalog";
import type { DraftLine } from "@/data/line";
import { unitSchema, type Draft, type Unit } from "@/data/unit";

export type DraftContent = Omit<Draft, "owner_id">;

const distinct = (values: (string | null)[]) =>
  [...new Set(values)].filter((value) => value !== null);

/** Those who have a line, in the order of the draft's own list where it names them. */
export function speakersOf(draft: DraftContent): string[] {
  const speakers = draft.lines.map((line) => line.character_id);
  return distinct([...draft.character_ids.filter((id) => speakers.includes(id)), ...speakers]);
}

export const charactersNamedBy = (
  unit: Pick<Draft, "character_ids" | "facts" | "relations">,
): string[] =>
  distinct([
    ...unit.character_ids,
    ...unit.facts.map((fact) => fact.character_id),
    ...unit.relations.flatMap((relation) => [relation.character_id, relation.other_id]),
  ]);

const clipsInUse = (line: DraftLine) =>
  line.chunk_clips.filter((clip) => line.chunks.includes(clip.text));

export const mediaPlayedBy = (draft: DraftContent): MediaKey[] =>
  distinct([
    draft.dialogue_audio_url,
    ...draft.lines.flatMap((line) => [
      line.coach_audio_url,
      line.character_audio_url,
      line.coach_video_url,
      line.grammar_video_url,
      ...[...clipsInUse(line), ...line.words, ...line.exercises].map((part) => part.audio_url),
    ]),
  ]);

/** The learners' copy of a draft. Throws if `publishProblems` finds its audio or speakers lacking. */
export function unitOf(draft: DraftContent): Unit {
  const sizes = new Map(draft.media.map(({ key, bytes }) => [key, bytes]));
  return unitSchema.parse({
    ...draft,
    status: "published",
    character_ids: speakersOf(draft),
    lines: draft.lines.map((line, index) => ({
      ...line,
      unit_id: draft.id,
      order: index + 1,
      chunk_clips: clipsInUse(line),
      words: line.words.map((word) => ({ ...word, line_id: line.id })),
      exercises: line.exercises.map((exercise) => ({ ...exercise, line_id: line.id })),
    })),
    media: mediaPlayedBy(draft).map((key) => ({ key, bytes: sizes.get(key) ?? 0 })),
  });
}

export const summaryOf = (unit: Unit): UnitSummary =>
  unitSummarySchema.parse({
    ...unit,
    line_ids: unit.lines.map((line) => line.id),
    media_bytes: unit.media.reduce((sum, file) => sum + file.bytes, 0),
  });
