import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Chip } from "@/components/ui";
import type { Drill } from "@/rules/drill";
import { space } from "@/theme";

/** A shorter screen needs the room for the score and the tip, and has the step bar anyway. */
const ROOMY_HEIGHT = 720;
/** Chunks with more letters than this between them are numbered, to stay on one row. */
const LETTERS_IN_ROW = 18;

/** The way from the first chunk to the full line. */
export function StepChips({ drill }: { drill: Drill }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const chunks = drill.steps.slice(0, -1).map(({ text }) => text);
  if (chunks.length === 0 || height < ROOMY_HEIGHT) return null;
  const doFit = chunks.join("").length <= LETTERS_IN_ROW;
  const labels = doFit ? chunks : chunks.map((_, i) => t("drill.part", { number: i + 1 }));

  return (
    <View style={styles.chips}>
      {drill.steps.map(({ range, isPassed }, index) => (
        <Chip
          key={index}
          label={labels[index] ?? t("drill.fullLine")}
          english={doFit && range !== null}
          icon={isPassed ? "check" : undefined}
          tone={index === drill.index ? "primary" : isPassed ? "soft" : "disabled"}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
