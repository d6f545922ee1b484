import { memo } from "react";
import { Text as NativeText, StyleSheet } from "react-native";

import { emphasisRuns } from "@/rules/emphasis";
import { fonts } from "@/theme";

import { Text, type Props as TextProps } from "./Text";

type Props = Omit<TextProps, "children"> & { children: string };

/** A Spanish note, in which **bold** is the English being taught, and *italics* other English. */
export const RichText = memo(function RichText({ children, ...rest }: Props) {
  return (
    <Text {...(!rest.english && { lang: "es" })} {...rest}>
      {emphasisRuns(children).map(({ text, emphasis }, index) =>
        emphasis === "none" ? (
          text
        ) : (
          <NativeText key={index} lang="en" style={styles[emphasis]}>
            {text}
          </NativeText>
        ),
      )}
    </Text>
  );
});

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.strong },
  italic: { fontStyle: "italic" },
});
