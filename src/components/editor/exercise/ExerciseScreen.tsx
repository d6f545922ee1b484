import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui";
import { without } from "@/rules/editing/lists";
import { editExercises } from "@/state/editor/edits";
import { useAppDispatch } from "@/state/hooks";

import { DeleteRow } from "../form/DeleteRow";
import { ENGLISH_INPUT, Field, ListField } from "../form/Field";
import { FormCard } from "../form/layout";
import { EditorScreen } from "../frame/EditorScreen";
import { WithDraft } from "../frame/WithMaterial";
import { MediaField } from "../media/MediaField";
import { useEditorNavigation, type EditorScreenProps } from "../routes";

import { useExerciseForm, type ExerciseForm, type ExercisePlace } from "./useExerciseForm";
import { WrongChoices } from "./WrongChoices";

export function ExerciseScreen({ route }: EditorScreenProps<"EditorExercise">) {
  const { unitId, lineId, exerciseId } = route.params;
  return (
    <WithDraft unitId={unitId}>
      {(draft) => {
        const line = draft.lines.find(({ id }) => id === lineId);
        const exercise = line?.exercises.find(({ id }) => id === exerciseId);
        return line && exercise && <ExercisePage draft={draft} line={line} exercise={exercise} />;
      }}
    </WithDraft>
  );
}

function ExercisePage(place: ExercisePlace) {
  const { draft, line, exercise } = place;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useEditorNavigation();
  const form = useExerciseForm(place);

  function remove() {
    navigation.goBack();
    dispatch(editExercises(line, (all) => without(all, exercise.id)));
  }

  return (
    <EditorScreen
      address={{ kind: "drafts", id: draft.id }}
      title={t(`editor.exercise.type.${exercise.type}`)}
    >
      <Text color="muted" english>
        {line.text_en}
      </Text>
      <Question {...place} form={form} />
      {exercise.choices && <WrongChoices form={form} />}
      <FormCard>
        <Field
          control={form.control}
          name="explanation_es"
          hint={t("editor.hint.explanation_es")}
          multiline
        />
      </FormCard>
      <DeleteRow
        label={t("editor.exercise.delete")}
        question={t("editor.exercise.deleteQuestion")}
        warning={t("editor.forGood")}
        onDelete={remove}
      />
    </EditorScreen>
  );
}

function Question({ line, exercise, form }: ExercisePlace & { form: ExerciseForm }) {
  const { t } = useTranslation();
  const { control, errorOf } = form;
  const { id, type, answer, audio_url, choices } = exercise;
  const isDictation = type === "dictation";
  return (
    <FormCard>
      <Field
        control={control}
        name="prompt"
        label={type === "translation" ? t("editor.exercise.spanish") : undefined}
        error={errorOf("no_prompt")}
        multiline={!isDictation && type !== "voice_identify"}
      />
      <Field
        control={control}
        name="answer"
        hint={isDictation ? t("editor.hint.dictation") : undefined}
        error={errorOf("no_answer") ?? errorOf("unheard_dictation")}
        {...(!choices && ENGLISH_INPUT)}
      />
      {type === "translation" && (
        <ListField
          control={control}
          name="alternatives"
          hint={t("editor.hint.alternatives")}
          {...ENGLISH_INPUT}
        />
      )}
      {(isDictation || type === "voice_identify") && (
        <MediaField
          label={t("editor.field.audio_url")}
          target={{ unitId: line.unit_id, slot: { use: "exercise", holder_id: line.id, part: id } }}
          mediaKey={audio_url}
          timing={exercise.audio_timing}
          script={isDictation ? answer : undefined}
          fallback={t("editor.line.without.exercise")}
        />
      )}
    </FormCard>
  );
}
