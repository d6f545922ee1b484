import { useSyncExternalStore } from "react";
import { Dimensions, PixelRatio, Platform } from "react-native";

import { createObservable } from "@/services/observable";

/** A row of a picture, text and a mark needs this width, at the usual text size. */
const LEAST_WIDTH = 300;
const ROOMY_HEIGHT = 720;

const textScale = () =>
  Platform.OS === "web"
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
    : PixelRatio.getFontScale();

function measure() {
  const { width, height } = Dimensions.get("window");
  const isCramped = width / textScale() < LEAST_WIDTH;
  return { isCramped, isShort: isCramped || height < ROOMY_HEIGHT };
}

const room = createObservable(measure());
Dimensions.addEventListener("change", () => room.set(measure()));

/** Whether the reader's text is so large for this screen that it needs the whole width. */
export const useIsCramped = () => useSyncExternalStore(room.subscribe, () => room.get().isCramped);

/** Whether pictures must give up height, for a screen's main part to stay in view. */
export const useIsShort = () => useSyncExternalStore(room.subscribe, () => room.get().isShort);
