import type { Exercise } from "@/data/line";

type ExerciseType = Exercise["type"];
export type WrongChoice = Exercise["choice_feedback"][number];

/** Learners read these, so they are Spanish whatever the editor's language. */
const PROMPTS: Partial<Record<ExerciseType, string>> = {
  dictation: "Escribe lo que oyes",
  voice_identify: "¿Quién habla?",
};

export const blankExercise = (id: string, line_id: string, type: ExerciseType): Exercise => ({
  id,
  line_id,
  type,
  prompt: PROMPTS[type] ?? "",
  choices: type === "dictation" || type === "translation" ? null : [],
  answer: "",
  alternatives: [],
  audio_url: null,
  audio_timing: null,
  explanation_es: "",
  choice_feedback: [],
});

/** Choices are shuffled for learners, so an editor gives only the right one and the wrong ones. */
export function wrongChoicesOf({ answer, choices, choice_feedback }: Exercise): WrongChoice[] {
  const unexplained = (choices ?? []).filter(
    (choice) => choice !== answer && !choice_feedback.some((each) => each.choice === choice),
  );
  return [...choice_feedback, ...unexplained.map((choice) => ({ choice, feedback_es: "" }))];
}

/** A wrong choice that is still blank keeps its place in the form, but learners never see it. */
export function withAnswers(exercise: Exercise, answer: string, wrong: WrongChoice[]): Exercise {
  if (!exercise.choices) return { ...exercise, answer };
  const choices = [answer, ...wrong.map(({ choice }) => choice)].filter((each) => each.trim());
  return { ...exercise, answer, choices, choice_feedback: wrong };
}
