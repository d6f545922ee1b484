import { StyleSheet, View } from "react-native";

import { radius, size, space, useColors, useIsShort } from "@/theme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One choice among a few short ones, as a labelled row of pills. */
export function ChoiceGroup<Value>({ label, options, value, onChange }: Props<Value>) {
  const colors = useColors();
  const paddingHorizontal = useIsShort() ? space.md : space.lg;
  return (
    <View style={styles.group}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                { paddingHorizontal, backgroundColor: isChosen ? colors.main : colors.tint },
              ]}
            >
              <Text variant="label" color={isChosen ? "onMain" : "accent"} centered>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  options: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  option: {
    flexGrow: 1,
    minWidth: size.target,
    maxWidth: "100%",
    minHeight: size.target,
    justifyContent: "center",
    borderRadius: radius.sheet,
  },
});
