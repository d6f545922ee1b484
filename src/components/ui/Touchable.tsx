import type { KeyboardEvent } from "react";
import { Platform, Pressable, StyleSheet, type PressableProps, type ViewProps } from "react-native";

type Props = Omit<PressableProps, "style"> & Pick<ViewProps, "style">;

/** In a browser only a button answers to Space by itself; a radio and a switch should too. */
const ANSWERS_SPACE = Platform.select({
  web: {
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      if (event.key !== " ") return;
      event.preventDefault();
      event.currentTarget.click();
    },
  } as object,
});

/** The base of everything that can be tapped: a button that shows it was pressed. */
export function Touchable({ role = "button", style, ...rest }: Props) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
      {...(role !== "button" && ANSWERS_SPACE)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the keyboard's focus ring from being clipped by a card.
  base: { outlineOffset: -2 },
  pressed: { opacity: 0.7 },
});
