import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space, useIsCramped } from "@/theme";

import { Card } from "./Card";
import { Chevron } from "./Chevron";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = { picture: ReactNode; title: string; detail: string; onPress: () => void };

/** A large choice that acts on the first tap. */
export function OptionCard({ picture, title, detail, onPress }: Props) {
  const isCramped = useIsCramped();
  return (
    <Touchable onPress={() => onPress()} style={styles.target}>
      <Card style={styles.card}>
        {!isCramped && picture}
        <View style={styles.texts}>
          <Text variant="heading">{title}</Text>
          <Text variant="small" color="muted">
            {detail}
          </Text>
        </View>
        <Chevron />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.card },
  card: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1 },
});
