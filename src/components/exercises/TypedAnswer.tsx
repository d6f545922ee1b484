import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TextField } from "@/components/ui";
import { MAX_ANSWER_LENGTH, type Verdict } from "@/rules/answers";
import { radius, space, typography, useColors } from "@/theme";

type Props = {
  given: string;
  verdict: Verdict | null;
  onChange: (given: string) => void;
  onSubmit: () => void;
};

export function TypedAnswer({ given, verdict, onChange, onSubmit }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <TextField
      label={t("exercises.answer")}
      labelHidden
      placeholder={t("exercises.placeholder")}
      value={given}
      onChangeText={onChange}
      onSubmitEditing={() => onSubmit()}
      readOnly={verdict !== null}
      maxLength={MAX_ANSWER_LENGTH}
      lang="en"
      autoFocus
      // A Spanish keyboard would "correct" English, and an English one would give it away.
      autoCorrect={false}
      spellCheck={false}
      autoComplete="off"
      enterKeyHint="done"
      multiline
      blurOnSubmit
      style={[
        styles.field,
        verdict && { borderColor: verdict.correct ? colors.right : colors.wrong },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: { ...typography.lead.style, padding: space.lg, borderWidth: 2, borderRadius: radius.card },
});
