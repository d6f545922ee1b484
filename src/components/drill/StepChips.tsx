import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui";
import type { Drill } from "@/rules/drill";
import { space, useIsShort } from "@/theme";

/** Chunks with more letters than this between them are numbered, to stay on one row. */
const LETTERS_IN_ROW = 18;

/** The way from the first chunk to the full line. */
export function StepChips({ drill }: { drill: Drill }) {
  const { t } = useTranslation();
  const isShort = useIsShort();
  const chunks = drill.steps.slice(0, -1).map(({ text }) => text);
  // A short screen needs the room for the score and the tip, and has the step bar anyway.
  if (chunks.length === 0 || isShort) return null;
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
