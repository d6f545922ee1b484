import FontAwesome6 from "@expo/vector-icons/FontAwesome6";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useColors, type ColorName } from "@/theme";

/** A name from Font Awesome 6's free solid set. */
export type IconName = string;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Always decoration: whatever holds it carries the label. */
export const Icon = memo(function Icon({ name, size = 18, color = "ink" }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.box, { width: size * 1.25, height: size * 1.25 }]}>
      <FontAwesome6 name={name} size={size} color={colors[color]} solid />
    </View>
  );
});

const styles = StyleSheet.create({ box: { alignItems: "center", justifyContent: "center" } });
