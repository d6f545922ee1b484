import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { size, space } from "@/theme";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

const EXITS = {
  back: { icon: "arrow-left", label: "common.back" },
  close: { icon: "xmark", label: "common.close" },
  down: { icon: "chevron-down", label: "common.close" },
} as const;

export type Props = {
  exit?: keyof typeof EXITS;
  /** Replaces going back. */
  onExit?: () => void;
  title?: string;
  /** Takes the title's place, as a `StepBar` does. */
  children?: ReactNode;
  actions?: ReactNode;
};

export function TopBar({ exit, onExit, title, children, actions }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, !exit && styles.noExit, !actions && styles.noActions]}>
      {exit && (
        <IconButton
          icon={EXITS[exit].icon}
          label={t(EXITS[exit].label)}
          onPress={onExit ?? navigation.goBack}
        />
      )}
      <View style={styles.middle}>
        {children ??
          (!!title && (
            <Text variant="heading" role="heading" numberOfLines={2}>
              {title}
            </Text>
          ))}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.button + space.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    padding: space.xs,
  },
  noExit: { paddingLeft: space.lg },
  noActions: { paddingRight: space.lg },
  middle: { flex: 1 },
});
