import { StyleSheet, View } from "react-native";

import { radius, useColors } from "@/theme";

import { Row } from "./Row";
import { Touchable } from "./Touchable";

type Props = {
  title: string;
  detail?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
};

/** A row that is a switch as a whole, so the target is its full width. */
export function SwitchRow({ title, detail, value, disabled, onChange }: Props) {
  const colors = useColors();
  const track = { backgroundColor: value ? colors.main : colors.outline };
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row
        title={title}
        detail={detail}
        trailing={
          <View style={[styles.track, track, value && styles.on, disabled && styles.disabled]}>
            <View style={[styles.thumb, { backgroundColor: colors.onMain }]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.round },
  on: { alignItems: "flex-end" },
  disabled: { opacity: 0.5 },
  thumb: { width: 22, height: 22, borderRadius: radius.round },
});
