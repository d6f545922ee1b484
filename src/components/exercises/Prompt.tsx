import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import type { Exercise } from "@/data/line";
import { emphasisRuns } from "@/rules/emphasis";
import { space } from "@/theme";

/** A longer question is set smaller, so that its choices stay in view. */
const SHORT_PROMPT = 44;
/** English that follows a colon starts a line of its own. */
const BEFORE_ENGLISH = /: (?=\*)/;

/** The question. The heading face has no bold or italic, so its English stands out by colour. */
export function Prompt({ type, prompt }: Pick<Exercise, "type" | "prompt">) {
  const { t } = useTranslation();
  const question = prompt || t(type === "dictation" ? "exercises.writeIt" : "exercises.whoSpeaks");
  const variant = question.length > SHORT_PROMPT ? "heading" : "title";
  return (
    <View style={styles.prompt}>
      <Text variant="eyebrow" color="accent">
        {t(`exercises.type.${type}`)}
      </Text>
      <Text variant={variant} role="heading" lang="es">
        {emphasisRuns(question.replace(BEFORE_ENGLISH, ":\n")).map(({ text, emphasis }, index) =>
          emphasis === "none" ? (
            text
          ) : (
            <Text key={index} variant={variant} color="meter" english>
              {text}
            </Text>
          ),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ prompt: { gap: space.xs, marginBottom: space.xs } });
