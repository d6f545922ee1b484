import { StyleSheet, View } from "react-native";

import { radius } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { useTone, type Tone } from "./tones";

export type Props = { icon: IconName; tone?: Tone; size?: number; disabled?: boolean };

/** An icon in a circle. */
export function IconBadge({ icon, tone = "soft", size = 48, disabled }: Props) {
  const { fill, ink } = useTone(tone, disabled);
  return (
    <View style={[styles.circle, fill, { width: size, height: size }]}>
      <Icon name={icon} color={ink} size={Math.max(12, Math.round(size * (fill ? 0.38 : 0.42)))} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.round, alignItems: "center", justifyContent: "center" },
});
