import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, size, useColors } from "@/theme";

import { TopBar, type Props as TopBarProps } from "./TopBar";

type Props = Pick<TopBarProps, "exit" | "onExit"> & { height: number; children: ReactNode };

/** The tinted band at the top of a screen, with its picture standing on the bottom edge. */
export function Hero({ height, exit, onExit, children }: Props) {
  const { top } = useSafeAreaInsets();
  const backgroundColor = useColors().backdrop;
  const isInset = useWindowDimensions().width > size.column;
  return (
    <View
      style={[
        styles.hero,
        isInset && styles.inset,
        { backgroundColor, minHeight: height + top, paddingTop: top },
      ]}
    >
      {children}
      {exit && (
        <View style={[styles.bar, { top }]}>
          <TopBar exit={exit} onExit={onExit} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: "flex-end", alignItems: "center", overflow: "hidden" },
  inset: { borderBottomLeftRadius: radius.sheet, borderBottomRightRadius: radius.sheet },
  bar: { position: "absolute", left: 0, right: 0 },
});
