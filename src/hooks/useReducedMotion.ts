import { useSyncExternalStore } from "react";
import { AccessibilityInfo } from "react-native";

import { createObservable } from "@/services/observable";

// Reanimated has such a hook, but it is a large library to load for one setting.
const isReduced = createObservable(false);
void AccessibilityInfo.isReduceMotionEnabled().then(isReduced.set);
AccessibilityInfo.addEventListener("reduceMotionChanged", isReduced.set);

export const useReducedMotion = (): boolean =>
  useSyncExternalStore(isReduced.subscribe, isReduced.get);
