import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { DraftLine, Exercise } from "@/data/line";
import type { Draft } from "@/data/unit";
import { withAnswers, wrongChoicesOf, type WrongChoice } from "@/rules/editing/exercises";
import { changed } from "@/rules/editing/lists";
import { editExercises } from "@/state/editor/edits";
import { useAppDispatch } from "@/state/hooks";

import { useLiveForm } from "../form/useLiveForm";
import { useProblems } from "../unit/useProblems";

export type ExercisePlace = { draft: Draft; line: DraftLine; exercise: Exercise };
export type ExerciseForm = ReturnType<typeof useExerciseForm>;

type Fault = "no_prompt" | "no_answer" | "unheard_dictation" | "one_choice" | "repeated_choice";
type Values = Exercise & { wrong: WrongChoice[] };

function withEdit(exercise: Exercise, { answer, wrong, ...rest }: Partial<Values>): Exercise {
  if (answer === undefined && !wrong) return { ...exercise, ...rest };
  return withAnswers(exercise, answer ?? exercise.answer, wrong ?? wrongChoicesOf(exercise));
}

export function useExerciseForm({ draft, line, exercise }: ExercisePlace) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const problems = useProblems(draft).filter(({ exercise_id }) => exercise_id === exercise.id);
  const wrong = wrongChoicesOf(exercise);
  // A form that opens blank is yet to be written, and should not open in red.
  const [isNew] = useState(exercise.prompt === "" && exercise.answer === "");
  const faults = problems.filter(({ code }) => !isNew || code === "repeated_choice");

  const apply = (edit: Partial<Values>) =>
    dispatch(editExercises(line, (all) => changed(all, exercise.id, (now) => withEdit(now, edit))));

  return {
    control: useLiveForm<Values>({ ...exercise, wrong }, apply),
    wrong,
    setWrong: (choices: WrongChoice[]) => apply({ wrong: choices }),
    errorOf: (wanted: Fault) =>
      faults.some(({ code }) => code === wanted) ? t(`editor.exercise.${wanted}`) : undefined,
  };
}
