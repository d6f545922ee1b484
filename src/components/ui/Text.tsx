import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from "react-native";

import { typography, useColors, type ColorName, type TextVariant } from "@/theme";

export type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Makes a screen reader switch to its English voice. */
  english?: boolean;
};

const ENGLISH = { lang: "en", accessibilityLanguage: "en-US" };

export function Text({
  variant = "body",
  color = "ink",
  centered,
  english,
  style,
  ...rest
}: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={typography[variant].maxScale}
      style={[variants[variant], { color: colors[color] }, centered && styles.centered, style]}
      {...(english && ENGLISH)}
      {...rest}
    />
  );
}

const variants = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(Object.entries(typography).map(([name, { style }]) => [name, style])),
);

const styles = StyleSheet.create({ centered: { textAlign: "center" } });
