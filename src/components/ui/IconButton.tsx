import { StyleSheet } from "react-native";

import { radius, size } from "@/theme";

import { IconBadge, type Props as BadgeProps } from "./IconBadge";
import { Touchable } from "./Touchable";

type Props = BadgeProps & { label: string; onPress: () => void };

export function IconButton({ label, onPress, tone = "plain", ...badge }: Props) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={badge.busy}
      disabled={badge.disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <IconBadge tone={tone} {...badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
});
