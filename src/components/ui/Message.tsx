import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

import { Text } from "./Text";

type Props = {
  /** An `IconBadge` or a portrait. */
  picture: ReactNode;
  title: string;
  message?: string;
  children?: ReactNode;
};

/** Fills a screen that has nothing else to show: empty, offline, failed or finished. */
export function Message({ picture, title, message, children }: Props) {
  return (
    <View style={styles.message}>
      {picture}
      <Text variant="title" role="heading" centered>
        {title}
      </Text>
      {!!message && (
        <Text variant="lead" color="muted" centered>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    padding: space.sm,
  },
});
