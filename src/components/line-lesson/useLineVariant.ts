import { useWindowDimensions } from "react-native";

import { size, space, type TextVariant } from "@/theme";

/** The mean width of a letter in the display face, with what wrapping wastes. */
const LETTER_WIDTH = 19;

/** A line is set large while it fits two rows of a card, so that what follows stays in view. */
export function useLineVariant(text: string): TextVariant {
  const row = Math.min(useWindowDimensions().width, size.column) - 4 * space.lg;
  return text.length * LETTER_WIDTH <= 2 * row ? "display" : "title";
}
