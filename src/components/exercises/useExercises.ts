import { useState } from "react";

import type { Exercise, Line } from "@/data/line";
import type { Unit } from "@/data/unit";
import { checkExercise, type Verdict } from "@/rules/answers";
import { afterAnswer, needsListening } from "@/rules/exerciseQueue";
import { haptics } from "@/services/haptics";
import { useAppDispatch } from "@/state/hooks";
import { passExercise } from "@/state/learner/thunks";

import { useSavedPlace } from "../line-lesson/useSavedPlace";

export type ExerciseRun = {
  unit: Unit;
  line: Line;
  /** At least one, in the order in which to ask them. */
  exercises: Exercise[];
  onCannotListen: () => void;
  onDone: () => void;
};

export function useExercises({ unit, line, exercises, onCannotListen, onDone }: ExerciseRun) {
  const dispatch = useAppDispatch();
  const [{ queue, showing }, setRound] = useState({ queue: exercises, showing: 0 });
  const [given, setGiven] = useState("");
  const [verdict, setVerdict] = useState<Verdict | null>(null);
  const exercise = queue[0]!;
  const canCheck = given.trim() !== "";
  const total = Math.max(line.exercises.length, exercises.length);
  const behind = total - queue.length;

  useSavedPlace(
    line,
    "exercises",
    Math.max(
      0,
      line.exercises.findIndex(({ id }) => id === exercise.id),
    ),
  );

  function check() {
    if (!canCheck) return;
    const found = checkExercise(exercise, given);
    setVerdict(found);
    haptics[found.correct ? "pass" : "miss"]();
    if (found.correct) void dispatch(passExercise({ unit, line, exerciseId: exercise.id }));
  }

  function goOnWith(rest: Exercise[]) {
    if (rest.length === 0) return onDone();
    setRound({ queue: rest, showing: showing + 1 });
    setGiven("");
    setVerdict(null);
  }

  return {
    exercise,
    /** Changes each time an exercise is put, the same one included. */
    showing,
    given,
    verdict,
    canCheck,
    isLast: queue.length === 1,
    progress: { step: behind + 1, total, done: behind + Number(verdict?.correct ?? false) },
    setGiven,
    check,
    next: () => goOnWith(afterAnswer(queue, verdict?.correct ?? false)),
    putOffListening() {
      onCannotListen();
      goOnWith(queue.filter((waiting) => !needsListening(waiting)));
    },
  };
}
