import { StyleSheet, View } from "react-native";

import { radius, size, space } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text, type Props as TextProps } from "./Text";
import { useTone, type Tone } from "./tones";
import { Touchable } from "./Touchable";

type Props = Pick<TextProps, "english"> & {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the chip a button, with a full-size target around it. */
  onPress?: () => void;
};

export function Chip({ label, tone = "soft", icon, english, onPress }: Props) {
  const { fill, ink } = useTone(tone);
  const pill = (
    <View style={[styles.pill, fill]}>
      {icon && <Icon name={icon} size={12} color={ink} />}
      <Text variant="label" color={ink} english={english} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable onPress={() => onPress()} style={styles.target}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
  target: {
    maxWidth: "100%",
    minHeight: size.target,
    minWidth: size.target,
    justifyContent: "center",
    paddingVertical: 2,
  },
});
