import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { useTone } from "@/components/ui/tones";
import type { Drill } from "@/rules/drill";
import { radius, space } from "@/theme";

/** A shorter screen needs the room for the score and the tip, and has the step bar anyway. */
const ROOMY_HEIGHT = 720;

/** The way from the first chunk to the full line, always on one row. */
export function StepChips({ drill }: { drill: Drill }) {
  const { height } = useWindowDimensions();
  if (drill.steps.length === 1 || height < ROOMY_HEIGHT) return null;
  return (
    <View style={styles.chips}>
      {drill.steps.map((step, index) => (
        <StepChip key={index} {...step} isCurrent={index === drill.index} />
      ))}
    </View>
  );
}

function StepChip({
  text,
  range,
  isPassed,
  isCurrent,
}: Drill["steps"][number] & { isCurrent: boolean }) {
  const { t } = useTranslation();
  const { fill, ink } = useTone(isCurrent ? "primary" : isPassed ? "soft" : "disabled");
  return (
    <View style={[styles.chip, fill, range && styles.chunk]}>
      {isPassed && <Icon name="check" size={12} color={ink} />}
      <Text
        variant="label"
        color={ink}
        english={range !== null}
        numberOfLines={1}
        style={styles.chunk}
      >
        {range ? text : t("drill.fullLine")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", gap: space.xs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
  chunk: { flexShrink: 1 },
});
