import { FORMAT_VERSION, type Level } from "@/data/basics";
import type { LineCards, LineProgress } from "@/data/learner";
import type { Line } from "@/data/line";

import { PASS_MARK } from "./score";
import { union } from "./union";

export const emptyProgress = (
  userId: string,
  line: Pick<Line, "id" | "unit_id">,
  now: string,
): LineProgress => ({
  v: FORMAT_VERSION,
  user_id: userId,
  line_id: line.id,
  unit_id: line.unit_id,
  pron_best: 0,
  passed_exercise_ids: [],
  exercises_passed: 0,
  mastered: false,
  cards: null,
  updated_at: now,
});

export const withScore = (progress: LineProgress, score: number): LineProgress => ({
  ...progress,
  pron_best: Math.max(progress.pron_best, score),
});

export function withExercisesPassed(progress: LineProgress, ids: string[]): LineProgress {
  const passed = union(progress.passed_exercise_ids, ids);
  return { ...progress, passed_exercise_ids: passed, exercises_passed: passed.length };
}

const cardsOf = (line: Line, level: Level): LineCards => ({
  level,
  character_id: line.character_id,
  text_en: line.text_en,
  words: line.words.flatMap(({ line_id, is_name, ...face }) =>
    is_name || face.gloss_es.trim() === "" ? [] : [face],
  ),
});

/** Masters the line, and adds its cards, once its drill and every exercise are passed. */
export function settleMastery(progress: LineProgress, line: Line, level: Level): LineProgress {
  const isEarned =
    progress.pron_best >= PASS_MARK &&
    line.exercises.every((exercise) => progress.passed_exercise_ids.includes(exercise.id));
  if (progress.mastered || !isEarned) return progress;
  return { ...progress, mastered: true, cards: cardsOf(line, level) };
}

export type UnitProgress = ReturnType<typeof unitProgress>;

/** The performance counts as one more line. */
export function unitProgress(lines: number, mastered: number, isPerformed: boolean) {
  const percent = Math.round((100 * (mastered + Number(isPerformed))) / (lines + 1));
  return { lines, mastered, isPerformed, percent, canPerform: mastered === lines };
}
