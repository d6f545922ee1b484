import { StyleSheet } from "react-native";

import { space } from "@/theme";

import { Text } from "./Text";

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text variant="eyebrow" color="accent" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.sm, marginBottom: -space.xs, marginHorizontal: space.xs },
});
