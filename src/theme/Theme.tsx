import { createContext, useContext, useMemo, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { colorsFor, type Colors, type Look } from "./colors";

const themeOf = (look: Look) => ({ ...look, colors: colorsFor(look) });

const ThemeContext = createContext(themeOf({ storyOrder: 1, isDark: false, isStage: false }));

type Props = {
  /** Picks the colour family. Without it, the surrounding one stays. */
  storyOrder?: number;
  stage?: boolean;
  children: ReactNode;
};

export function Theme({ storyOrder, stage = false, children }: Props) {
  const outer = useContext(ThemeContext);
  const order = storyOrder ?? outer.storyOrder;
  const isDark = useColorScheme() === "dark";
  const theme = useMemo(
    () => themeOf({ storyOrder: order, isDark, isStage: stage }),
    [order, isDark, stage],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useLook = (): Look => useContext(ThemeContext);

export const useColors = (): Colors => useContext(ThemeContext).colors;
