import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

/** Gives its children equal widths, and wraps them where large text needs more. */
export function EvenRow({ children }: { children: ReactNode }) {
  const share = Math.floor(100 / Children.count(children));
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { minWidth: `${share}%` }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs },
  cell: { flexGrow: 1, maxWidth: "100%", padding: space.xs },
});
