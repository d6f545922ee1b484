import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chevron, Chip, Row } from "@/components/ui";
import type { DraftLine, Exercise } from "@/data/line";
import type { Draft } from "@/data/unit";
import { moved, type Step } from "@/rules/editing/lists";
import { addExercise } from "@/state/editor/additions";
import { editExercises } from "@/state/editor/edits";
import { useAppDispatch } from "@/state/hooks";

import { TypePicker } from "../exercise/TypePicker";
import { useCanEdit } from "../form/CanEdit";
import { MoveButtons, ReorderToggle } from "../form/Reordering";
import { ChipRow, EdgeToEdge } from "../form/layout";
import { Section } from "../form/Section";
import { useEditorNavigation } from "../routes";
import { useProblems } from "../unit/useProblems";

export function ExercisesSection({ draft, line }: { draft: Draft; line: DraftLine }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useEditorNavigation();
  const canEdit = useCanEdit();
  const problems = useProblems(draft);
  const [isPicking, setPicking] = useState(false);
  const [isReordering, setReordering] = useState(false);
  const { exercises } = line;

  const nameOf = ({ type }: Exercise) => t(`editor.exercise.type.${type}`);
  const isUnfinished = ({ id }: Exercise) => problems.some(({ exercise_id }) => exercise_id === id);
  const open = (exerciseId: string) =>
    navigation.navigate("EditorExercise", { unitId: draft.id, lineId: line.id, exerciseId });
  const move = ({ id }: Exercise, step: Step) =>
    dispatch(editExercises(line, (now) => moved(now, id, step)));

  function add(type: Exercise["type"]) {
    setPicking(false);
    open(dispatch(addExercise(draft, line, type)));
  }

  return (
    <Section
      icon="list-check"
      title={t("editor.exercise.title")}
      summary={exercises.map(nameOf).join(" · ") || t("editor.optional")}
      hasProblem={exercises.some(isUnfinished)}
    >
      <EdgeToEdge>
        {exercises.map((exercise, index) => (
          <Row
            key={exercise.id}
            title={nameOf(exercise)}
            detail={isUnfinished(exercise) ? t("editor.exercise.unfinished") : exercise.answer}
            detailColor={isUnfinished(exercise) ? "wrong" : "muted"}
            trailing={
              isReordering ? (
                <MoveButtons
                  name={nameOf(exercise)}
                  canMove={(step) => index + step in exercises}
                  onMove={(step) => move(exercise, step)}
                />
              ) : (
                <Chevron />
              )
            }
            onPress={isReordering ? undefined : () => open(exercise.id)}
          />
        ))}
      </EdgeToEdge>
      {canEdit && (
        <ChipRow>
          <Chip icon="plus" label={t("editor.exercise.add")} onPress={() => setPicking(true)} />
          {exercises.length > 1 && <ReorderToggle isOn={isReordering} onChange={setReordering} />}
        </ChipRow>
      )}
      {isPicking && <TypePicker onPick={add} onClose={() => setPicking(false)} />}
    </Section>
  );
}
