import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, space, useColors } from "@/theme";

import { Text } from "./Text";

type Props = {
  /** The step under way, from 1. */
  step: number;
  total: number;
  /** How many segments are filled; by default those before `step`. */
  done?: number;
  countHidden?: boolean;
};

export const StepBar = memo(function StepBar({ step, total, done = step - 1, countHidden }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.step", { step, total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.bar}
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: index < done ? colors.meter : colors.track }]}
        />
      ))}
      {!countHidden && (
        <Text variant="small" color="muted" style={styles.count}>
          {step}/{total}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: space.xs },
  segment: { flex: 1, height: 8, borderRadius: radius.round },
  count: { marginLeft: space.sm },
});
