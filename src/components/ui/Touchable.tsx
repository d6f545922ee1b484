import { Pressable, StyleSheet, type PressableProps, type ViewProps } from "react-native";

type Props = Omit<PressableProps, "style"> & Pick<ViewProps, "style">;

/** The base of everything that can be tapped: a button that shows it was pressed. */
export function Touchable({ style, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
