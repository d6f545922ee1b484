import { memo } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { radius, useColors } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { useTone, type Tone } from "./tones";

export type Props = {
  icon: IconName;
  tone?: Tone;
  size?: number;
  disabled?: boolean;
  /** Shows a spinner in the icon's place. */
  busy?: boolean;
};

/** An icon in a circle. */
export const IconBadge = memo(function IconBadge({
  icon,
  tone = "soft",
  size = 48,
  disabled,
  busy,
}: Props) {
  const colors = useColors();
  const { fill, ink } = useTone(tone, disabled);
  const iconSize = Math.max(12, Math.round(size * (fill ? 0.38 : 0.42)));
  return (
    <View style={[styles.circle, fill, { width: size, height: size }]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        <Icon name={icon} color={ink} size={iconSize} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  circle: { borderRadius: radius.round, alignItems: "center", justifyContent: "center" },
});
