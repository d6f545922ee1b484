export type { ColorName } from "./colors";
export { cardShadow, floatingShadow, radius, size, space } from "./metrics";
export { Theme, useColors, useLook } from "./Theme";
export { fonts, typography, type TextVariant } from "./typography";
export { useIsCramped, useIsShort } from "./room";
