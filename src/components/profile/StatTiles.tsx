import { StyleSheet, View } from "react-native";

import { Card, Text } from "@/components/ui";
import { space } from "@/theme";

type Stat = { value: string | number; label: string };

/** A few figures side by side. With large text they go under each other. */
export function StatTiles({ stats }: { stats: Stat[] }) {
  return (
    <View style={styles.tiles}>
      {stats.map(({ value, label }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.tile}
        >
          <Text variant="title" centered>
            {value}
          </Text>
          <Text variant="small" color="muted" centered>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: { flexGrow: 1, minWidth: "28%", maxWidth: "100%", gap: 0, paddingHorizontal: space.sm },
});
