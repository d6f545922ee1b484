import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui";
import type { Drill } from "@/rules/drill";

/** The way from the first chunk to the full line. */
export function StepChips({ drill }: { drill: Drill }) {
  const { t } = useTranslation();
  if (drill.steps.length === 1) return null;
  return (
    <View style={styles.chips}>
      {drill.steps.map(({ text, range, isPassed }, index) => (
        <Chip
          key={index}
          label={range ? text : t("drill.fullLine")}
          english={range !== null}
          icon={isPassed ? "check" : undefined}
          tone={index === drill.index ? "primary" : isPassed ? "soft" : "disabled"}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: "row", flexWrap: "wrap", gap: 6 } });
