import { Platform, type TextStyle } from "react-native";

export const fonts = {
  display: "BricolageGrotesque_800ExtraBold",
  regular: "Inter_400Regular",
  strong: "Inter_600SemiBold",
} as const;

/** Headings start large, so they follow the reader's text size only this far. */
const HEADING_SCALE = 1.3;
/** Buttons stay on screen, and would leave no room for the page. */
const BUTTON_SCALE = 1.6;
const TEXT_SCALE = 2;

// A browser applies its text size setting only to rem, where a phone scales plain numbers.
const scalable = (points: number, maxScale: number) =>
  (Platform.OS === "web" ? `min(${points / 16}rem, ${points * maxScale}px)` : points) as number;

type Options = TextStyle & { maxScale?: number };

function face(fontFamily: string, fontSize: number, lineHeight: number, options: Options = {}) {
  const isHeading = fontFamily === fonts.display;
  const { maxScale = isHeading ? HEADING_SCALE : TEXT_SCALE, ...extra } = options;
  const style: TextStyle = {
    fontFamily,
    fontSize: scalable(fontSize, maxScale),
    lineHeight: scalable(lineHeight, maxScale),
    letterSpacing: isHeading ? fontSize * -0.02 : 0,
    ...extra,
  };
  return { style, maxScale };
}

export const typography = {
  hero: face(fonts.display, 54, 60),
  stage: face(fonts.display, 42, 50),
  display: face(fonts.display, 34, 40),
  title: face(fonts.display, 28, 33),
  heading: face(fonts.display, 22, 27),
  lead: face(fonts.regular, 19, 27),
  body: face(fonts.regular, 16, 23),
  strong: face(fonts.strong, 16, 23),
  button: face(fonts.strong, 17, 22, { maxScale: BUTTON_SCALE }),
  small: face(fonts.regular, 14, 20),
  label: face(fonts.strong, 14, 20),
  eyebrow: face(fonts.strong, 12, 17, { letterSpacing: 0.7, textTransform: "uppercase" }),
  /** A count on an icon. It keeps its size, as the icon does. */
  badge: { style: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 18 }, maxScale: 1 },
};

export type TextVariant = keyof typeof typography;
