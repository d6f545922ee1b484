import { useSyncExternalStore } from "react";
import { Dimensions, PixelRatio, Platform } from "react-native";

import { createObservable } from "@/services/observable";

/** A row of a picture, text and a mark needs this width, at the usual text size. */
const LEAST_WIDTH = 280;

const textScale = () =>
  Platform.OS === "web"
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
    : PixelRatio.getFontScale();

const measure = () => Dimensions.get("window").width / textScale() < LEAST_WIDTH;

const isCramped = createObservable(measure());
Dimensions.addEventListener("change", () => isCramped.set(measure()));

/** Whether the reader's text is so large for this screen that it needs the whole width. */
export const useIsCramped = (): boolean => useSyncExternalStore(isCramped.subscribe, isCramped.get);
