import { StyleSheet, View } from "react-native";

import { radius, useColors } from "@/theme";

type Props = { label: string; percent: number };

export function ProgressBar({ label, percent }: Props) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.meter }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.round } });
