import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card, Text } from "@/components/ui";
import { space } from "@/theme";

/** `children` is an action that stands beside it. */
export function ListHeading({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={[styles.chips, styles.apart]}>
      <Text variant="eyebrow" color="accent" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A card of fields. */
export function FormCard({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Card style={styles.card}>
      {!!title && <ListHeading title={title} />}
      {children}
    </Card>
  );
}

/** Lets rows reach the edges of the card or sheet whose padding they are in. */
export const EdgeToEdge = ({ children }: { children: ReactNode }) => (
  <View style={styles.edgeToEdge}>{children}</View>
);

export const ChipRow = ({ children }: { children: ReactNode }) => (
  <View style={styles.chips}>{children}</View>
);

const styles = StyleSheet.create({
  card: { gap: space.md },
  apart: { justifyContent: "space-between" },
  edgeToEdge: { marginHorizontal: -space.lg },
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
});
