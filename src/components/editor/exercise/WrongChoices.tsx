import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, Divider, IconButton, Notice } from "@/components/ui";
import { space } from "@/theme";

import { useCanEdit } from "../form/CanEdit";
import { Field } from "../form/Field";
import { ChipRow, FormCard } from "../form/layout";

import type { ExerciseForm } from "./useExerciseForm";

export function WrongChoices({
  form: { control, wrong, setWrong, errorOf },
}: {
  form: ExerciseForm;
}) {
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  const error = errorOf("one_choice") ?? errorOf("repeated_choice");
  return (
    <FormCard title={t("editor.exercise.wrong")}>
      {wrong.map((row, index) => {
        const number = index + 1;
        return (
          <View key={index} style={styles.choice}>
            {index > 0 && <Divider />}
            <View style={styles.top}>
              <View style={styles.fill}>
                <Field
                  control={control}
                  name={`wrong.${index}.choice`}
                  label={t("editor.exercise.choice", { number })}
                  autoCorrect={false}
                />
              </View>
              {canEdit && (
                <IconButton
                  icon="xmark"
                  tone="quiet"
                  label={t("editor.exercise.removeChoice", { number })}
                  onPress={() => setWrong(wrong.filter((other) => other !== row))}
                />
              )}
            </View>
            <Field
              control={control}
              name={`wrong.${index}.feedback_es`}
              label={t("editor.exercise.feedback", { number })}
              placeholder={t("editor.optional")}
              multiline
            />
          </View>
        );
      })}
      {error !== undefined && <Notice kind="error" message={error} />}
      {canEdit && (
        <ChipRow>
          <Chip
            icon="plus"
            label={t("editor.exercise.addChoice")}
            onPress={() => setWrong([...wrong, { choice: "", feedback_es: "" }])}
          />
        </ChipRow>
      )}
    </FormCard>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.sm },
  top: { flexDirection: "row", alignItems: "flex-end" },
  fill: { flex: 1 },
});
