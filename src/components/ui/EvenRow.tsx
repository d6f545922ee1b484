import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space, useIsCramped } from "@/theme";

/** Gives its children equal widths. Large text gets two to a row, or one. */
export function EvenRow({ children }: { children: ReactNode }) {
  const width = useIsCramped() ? styles.half : styles.even;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, width]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs },
  cell: { flexGrow: 1, maxWidth: "100%", padding: space.xs },
  even: { flexBasis: 0 },
  half: { minWidth: "50%" },
});
