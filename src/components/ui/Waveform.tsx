import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { radius, useColors, type ColorName } from "@/theme";

type Props = {
  /** Bar heights, 0 to 100. */
  peaks: readonly number[];
  color?: ColorName;
  /** The share already heard, 0 to 1. The rest is dimmed. */
  played?: number;
};

const BAR_WIDTH = 3;
const HEIGHT = 30;

/** Fills the width that its row leaves. */
export const Waveform = memo(function Waveform({ peaks, color = "meter", played = 1 }: Props) {
  const backgroundColor = useColors()[color];
  return (
    <View aria-hidden style={styles.wave}>
      {peaks.map((peak, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor, height: Math.max(BAR_WIDTH, (peak / 100) * HEIGHT) },
            index >= played * peaks.length && styles.unheard,
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  wave: {
    flex: 1,
    height: HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 1,
  },
  bar: { width: BAR_WIDTH, flexShrink: 1, borderRadius: radius.round },
  unheard: { opacity: 0.35 },
});
