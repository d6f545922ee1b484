import { StyleSheet } from "react-native";

import { space } from "@/theme";

import { Card } from "./Card";
import { EvenRow } from "./EvenRow";
import { Text } from "./Text";

type Stat = { value: string | number; label: string };

/** A few figures side by side. With large text they go under each other. */
export function StatTiles({ stats }: { stats: Stat[] }) {
  return (
    <EvenRow>
      {stats.map(({ value, label }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.tile}
        >
          <Text variant="display" centered>
            {value}
          </Text>
          <Text variant="small" color="muted" centered>
            {label}
          </Text>
        </Card>
      ))}
    </EvenRow>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, paddingVertical: space.md, paddingHorizontal: space.xs },
});
