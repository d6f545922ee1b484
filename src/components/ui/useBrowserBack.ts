import { useEffect, useEffectEvent } from "react";

/** What is open, with the topmost last. */
const layers: unknown[] = [];

/** Has the browser's back button close what lies over the screen, as Android's does. */
export function useBrowserBack(onBack: () => void) {
  const goBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!("navigation" in globalThis)) return;
    function layer(event: NavigateEvent) {
      const isBackButton = event.navigationType === "traverse" && event.userInitiated;
      if (!isBackButton || layer !== layers.at(-1)) return;
      event.preventDefault();
      goBack();
    }
    layers.push(layer);
    globalThis.navigation.addEventListener("navigate", layer);
    return () => {
      layers.splice(layers.indexOf(layer), 1);
      globalThis.navigation.removeEventListener("navigate", layer);
    };
  }, []);
}
