import { memo } from "react";
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from "react-native";

import { typography, useColors, type ColorName, type TextVariant } from "@/theme";

export type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Makes a screen reader switch to its English voice, for all of it or for what is «quoted». */
  english?: boolean | "quoted";
};

const ENGLISH = { lang: "en", accessibilityLanguage: "en-US" };

const withEnglishQuotes = (sentence: string) =>
  sentence.split(/(«.+»)/).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} {...ENGLISH}>
        {part}
      </NativeText>
    ),
  );

export const Text = memo(function Text({
  variant = "body",
  color = "ink",
  centered,
  english,
  style,
  children,
  ...rest
}: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={typography[variant].maxScale}
      style={[variants[variant], { color: colors[color] }, centered && styles.centered, style]}
      {...(english === true && ENGLISH)}
      {...(rest.role === "heading" && { "aria-level": variant === "eyebrow" ? 2 : 1 })}
      {...rest}
    >
      {english === "quoted" ? withEnglishQuotes(String(children)) : children}
    </NativeText>
  );
});

const variants = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(Object.entries(typography).map(([name, { style }]) => [name, style])),
);

const styles = StyleSheet.create({ centered: { textAlign: "center" } });
