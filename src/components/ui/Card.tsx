import { Children } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { cardShadow, radius, space, useColors, type ColorName } from "@/theme";

type Props = ViewProps & { color?: ColorName };

export function Card({ color = "card", style, ...rest }: Props) {
  const colors = useColors();
  const surface = [styles.card, color === "card" && styles.raised];
  return <View style={[surface, { backgroundColor: colors[color] }, style]} {...rest} />;
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useColors().track }]} />;
}

/** A card of rows that reach its edges, with a line between each two. */
export function ListCard({ children, style, ...rest }: ViewProps) {
  const backgroundColor = useColors().track;
  return (
    <Card style={[styles.list, style]} {...rest}>
      {Children.map(Children.toArray(children), (row, index) => (
        // The line lies inside its row, so a row that shows nothing leaves none.
        <View style={styles.row}>
          {row}
          {index > 0 && <View style={[styles.divider, styles.above, { backgroundColor }]} />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.sm },
  raised: { boxShadow: cardShadow },
  list: { padding: 0, gap: 0, overflow: "hidden" },
  row: { overflow: "hidden" },
  divider: { height: 1 },
  above: { position: "absolute", top: 0, left: 0, right: 0 },
});
