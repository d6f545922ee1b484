import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space, Theme, useColors, useIsCramped } from "@/theme";

import { Announced } from "./Announced";
import { Icon, type IconName } from "./Icon";
import { Text, type Props as TextProps } from "./Text";

const KINDS = {
  info: { fill: "tint", ink: "accent", icon: "circle-info" },
  waiting: { fill: "cueTint", ink: "polish", icon: "clock" },
  success: { fill: "rightTint", ink: "right", icon: "circle-check" },
  error: { fill: "wrongTint", ink: "wrong", icon: "triangle-exclamation" },
} as const;

type Props = Pick<TextProps, "english"> & {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  title?: string;
  message: string;
  /** What to do about it, usually a `Chip`. */
  children?: ReactNode;
};

/** A message within a screen. It keeps its own colours on a stage too. */
export function Notice(props: Props) {
  return (
    <Theme>
      <NoticeBox {...props} />
    </Theme>
  );
}

function NoticeBox({ kind = "info", icon, title, message, english, children }: Props) {
  const colors = useColors();
  const isCramped = useIsCramped();
  const look = KINDS[kind];
  return (
    <Announced
      message={message}
      urgent={kind === "error"}
      style={[styles.notice, { backgroundColor: colors[look.fill] }]}
    >
      {!isCramped && <Icon name={icon ?? look.icon} color={look.ink} />}
      <View style={styles.texts}>
        {!!title && <Text variant="strong">{title}</Text>}
        <Text english={english}>{message}</Text>
        {!!children && <View style={styles.actions}>{children}</View>}
      </View>
    </Announced>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.sm,
    rowGap: space.xs,
    marginTop: space.xs,
  },
});
