import FontAwesome6 from "@expo/vector-icons/FontAwesome6";
import { memo } from "react";
import { StyleSheet, Text } from "react-native";

import { useColors, type ColorName } from "@/theme";

/** A name from Font Awesome 6's free solid set. */
export type IconName = string;

type Props = { name: IconName; size?: number; color?: ColorName };

const SOLID = FontAwesome6.StyledIconSet("solid");

export const ICON_FONT: Record<string, number> = SOLID.font;

/**
 * Always decoration: whatever holds it carries the label. A screen has dozens, so each is one
 * text; the library's own component is four deep, and asks for its font at every mount.
 */
export const Icon = memo(function Icon({ name, size = 18, color = "ink" }: Props) {
  const side = size * 1.25;
  const shape = { width: side, lineHeight: side, fontSize: size, color: useColors()[color] };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, shape]}>
      {String.fromCodePoint(SOLID.glyphMap[name])}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: {
    flexShrink: 0,
    fontFamily: SOLID.getFontFamily(),
    textAlign: "center",
    userSelect: "none",
  },
});
