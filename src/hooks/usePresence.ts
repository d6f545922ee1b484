import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useLayoutEffect, useRef } from "react";

/**
 * Calls `onLeave` when the component unmounts or its screen loses focus, and gives a function
 * that says whether it is still in front. Unlike `useFocusEffect` it also works outside a screen.
 */
export function usePresence(onLeave: () => void): () => boolean {
  const navigation = useContext(NavigationContext);
  const isMounted = useRef(false);

  useLayoutEffect(() => {
    isMounted.current = true;
    const unsubscribe = navigation?.addListener("blur", onLeave);
    return () => {
      isMounted.current = false;
      unsubscribe?.();
      onLeave();
    };
  }, [navigation, onLeave]);

  return useCallback(() => isMounted.current && (navigation?.isFocused() ?? true), [navigation]);
}
