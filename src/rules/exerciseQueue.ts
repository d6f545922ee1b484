import type { LineProgress } from "@/data/learner";
import type { Exercise } from "@/data/line";

export const needsListening = ({ type }: Exercise): boolean =>
  type === "dictation" || type === "voice_identify";

/** The first exercise leaves the queue when passed, and otherwise comes back after the others. */
export const afterAnswer = <T>(queue: T[], correct: boolean): T[] =>
  correct ? queue.slice(1) : [...queue.slice(1), ...queue.slice(0, 1)];

export const shuffled = <T>(items: T[]): T[] =>
  items
    .map((item) => ({ item, rank: Math.random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);

/** What is left to pass, starting at the exercise `from`. A mastered line is reviewed in full. */
export function exercisesToDo(
  exercises: Exercise[],
  progress: Pick<LineProgress, "mastered" | "passed_exercise_ids"> | undefined,
  { from, canListen }: { from: number; canListen: boolean },
): Exercise[] {
  const passed = !progress || progress.mastered ? [] : progress.passed_exercise_ids;
  return [...exercises.slice(from), ...exercises.slice(0, from)].filter(
    (exercise) => !passed.includes(exercise.id) && (canListen || !needsListening(exercise)),
  );
}

/** A vocabulary question that shows the English word in bold offers its meanings in Spanish. */
export const hasEnglishChoices = ({ type, prompt }: Exercise): boolean =>
  type === "grammar" || (type === "vocabulary" && !prompt.includes("**"));
