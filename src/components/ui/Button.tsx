import { ActivityIndicator, StyleSheet, type ViewProps } from "react-native";

import { radius, size, space, useColors, useIsCramped } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { useTone, type Tone } from "./tones";
import { Touchable } from "./Touchable";

type Props = Pick<ViewProps, "style"> & {
  label: string;
  onPress: () => void;
  tone?: Tone;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores further taps. */
  busy?: boolean;
};

export function Button({ label, onPress, tone = "primary", icon, disabled, busy, style }: Props) {
  const colors = useColors();
  const isCramped = useIsCramped();
  const { fill, ink } = useTone(tone, disabled);
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, fill && styles.filled, fill, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && !isCramped && <Icon name={icon} size={16} color={ink} />
      )}
      <Text variant="button" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.card,
  },
  filled: { minHeight: size.button, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
});
