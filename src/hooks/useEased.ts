import { useEffect, useState } from "react";
import { Animated, Platform } from "react-native";

import { useReducedMotion } from "./useReducedMotion";

const EASE_MS = 220;

/** A value that glides to its target, or jumps there if the system asks for reduced motion. */
export function useEased(target: number, initial = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(initial));
  const duration = useReducedMotion() ? 0 : EASE_MS;
  useEffect(() => {
    const useNativeDriver = Platform.OS !== "web";
    const glide = Animated.timing(value, { toValue: target, duration, useNativeDriver });
    glide.start();
    return glide.stop;
  }, [value, target, duration]);
  return value;
}
