import { useEffect, useEffectEvent } from "react";

/** Has the browser's back button close what lies over the screen, as Android's does. */
export function useBrowserBack(onBack: () => void) {
  const onNavigate = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== "traverse" || !event.userInitiated) return;
    event.preventDefault();
    onBack();
  });

  useEffect(() => {
    if (!("navigation" in globalThis)) return;
    const listener = (event: NavigateEvent) => onNavigate(event);
    globalThis.navigation.addEventListener("navigate", listener);
    return () => globalThis.navigation.removeEventListener("navigate", listener);
  }, []);
}
