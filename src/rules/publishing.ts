import { MAX_TAKE_MS } from "@/audio/silence";
import type { PublishProblem } from "@/data/editing";
import type { DraftLine, Exercise } from "@/data/line";

import { charactersNamedBy, mediaPlayedBy, speakersOf, type DraftContent } from "./publishingUnit";
import { APOSTROPHES, chunkRange, writtenWords } from "./writtenWords";

/** The stories and characters that exist, and the units already published. */
type Surroundings = {
  stories: { id: string; title: string }[];
  characters: { id: string; name: string }[];
  units: { id: string; line_ids: string[] }[];
};

type Code = PublishProblem["code"];
type Checks = Partial<Record<Code, boolean>>;

const failing = (checks: Checks, place?: Omit<PublishProblem, "code">): PublishProblem[] =>
  (Object.keys(checks) as Code[])
    .filter((code) => checks[code])
    .map((code) => ({ code, ...place }));

const isBlank = (text: string) => text.trim() === "";
const hasNoWords = (text: string) => writtenWords(text).length === 0;
const lacks = (records: { id: string }[], id: string) => !records.some((one) => one.id === id);

/** Case is kept, since an exercise may be about capitals. */
const asShown = (choice: string) =>
  choice.normalize("NFC").replace(APOSTROPHES, "'").replace(/\s+/g, " ").trim();

function exerciseChecks(exercise: Exercise, line: DraftLine): Checks {
  const { type, prompt, answer, choices, audio_url } = exercise;
  const isHeard = type === "dictation" || type === "voice_identify";
  const no_prompt = !isHeard && isBlank(prompt);
  if (type === "dictation" || type === "translation") {
    const no_answer = hasNoWords(answer);
    const isSaid = audio_url !== null || chunkRange(line.text_en, answer) !== null;
    return { no_prompt, no_answer, unheard_dictation: isHeard && !no_answer && !isSaid };
  }
  const shown = (choices ?? []).map(asShown);
  return {
    no_prompt,
    no_answer: isBlank(answer),
    answer_not_in_choices: !isBlank(answer) && !choices?.includes(answer),
    repeated_choice: new Set(shown).size < shown.length,
    one_choice: !isBlank(answer) && shown.length === 1,
  };
}

/** The other audio can be made from the coach's, so its lack is the only thing to report. */
function audioChecks(line: DraftLine): Checks {
  if (!line.coach_audio_url || !line.coach_timing) return { no_coach_audio: true };
  const timings = [line.coach_timing, line.character_timing].filter((timing) => timing !== null);
  const wordCount = writtenWords(line.text_en).length;
  return {
    no_perform_audio: !line.character_audio_url?.endsWith(".wav") || !line.character_timing,
    audio_outdated: wordCount > 0 && timings.some(({ words }) => words.length !== wordCount),
    too_long: timings.some(({ duration_ms }) => duration_ms > MAX_TAKE_MS),
  };
}

function lineChecks(line: DraftLine, { characters }: Surroundings): Checks {
  const no_text = hasNoWords(line.text_en);
  return {
    no_speaker: line.character_id === null,
    unknown_character: line.character_id !== null && lacks(characters, line.character_id),
    unnamed_speaker: characters.some(({ id, name }) => id === line.character_id && isBlank(name)),
    no_text,
    no_translation: isBlank(line.text_es),
    ...audioChecks(line),
    chunk_not_in_line: !no_text && line.chunks.some((chunk) => !chunkRange(line.text_en, chunk)),
  };
}

function problemsOfLines(draft: DraftContent, surroundings: Surroundings): PublishProblem[] {
  // Progress is stored by line id alone, so no two lines of the course may share one.
  const takenIds = new Set(
    surroundings.units.flatMap((unit) => (unit.id === draft.id ? [] : unit.line_ids)),
  );
  return draft.lines.flatMap((line) => {
    const line_id_taken = takenIds.has(line.id);
    takenIds.add(line.id);
    return [
      ...failing({ line_id_taken, ...lineChecks(line, surroundings) }, { line_id: line.id }),
      ...line.exercises.flatMap((exercise) =>
        failing(exerciseChecks(exercise, line), { line_id: line.id, exercise_id: exercise.id }),
      ),
    ];
  });
}

function unitChecks(draft: DraftContent, { stories, characters }: Surroundings): Checks {
  const allLines = (test: (line: DraftLine) => unknown) =>
    draft.lines.length > 0 && draft.lines.every(test);
  const mentioned = charactersNamedBy({ ...draft, character_ids: [] });
  return {
    no_title: isBlank(draft.title_en) || isBlank(draft.title_es),
    unknown_story: lacks(stories, draft.story_id),
    untitled_story: stories.some(({ id, title }) => id === draft.story_id && isBlank(title)),
    unknown_character: mentioned.some((id) => lacks(characters, id)),
    no_lines: draft.lines.length === 0,
    one_speaker: allLines((line) => line.character_id) && speakersOf(draft).length === 1,
    no_dialogue_audio:
      allLines((line) => line.coach_audio_url && line.character_audio_url) &&
      (!draft.dialogue_audio_url || draft.dialogue_times.length !== draft.lines.length),
    foreign_media: mediaPlayedBy(draft).some((key) => !key.startsWith("course/")),
  };
}

/** What keeps a draft from being published: the unit's own problems, then each line's in order. */
export const publishProblems = (
  draft: DraftContent,
  surroundings: Surroundings,
): PublishProblem[] => [
  ...failing(unitChecks(draft, surroundings)),
  ...problemsOfLines(draft, surroundings),
];
