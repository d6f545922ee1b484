import { useEffect, useRef } from "react";
import { Platform, type View } from "react-native";

const canHoldFocus = (target: unknown): target is HTMLElement =>
  target instanceof HTMLElement && target.offsetParent !== null && !target.matches(":disabled");

function giveFocus(element: HTMLElement) {
  if (element.tabIndex < 0) {
    element.tabIndex = -1;
    element.style.outline = "none";
  }
  element.focus({ preventScroll: true });
}

/**
 * A browser drops the focus when its holder is removed or hidden; phones look after it themselves.
 * This gives it to the screen in front: where it last was there, or as near as still exists.
 */
export function useKeptFocus(isInFront: boolean) {
  const ref = useRef<View>(null);
  const lastPath = useRef<EventTarget[]>([]);

  useEffect(() => {
    const screen: unknown = ref.current;
    if (Platform.OS !== "web" || !isInFront || !(screen instanceof HTMLElement)) return;
    const remember = (event: Event) => (lastPath.current = event.composedPath());
    const restore = () => giveFocus(lastPath.current.find(canHoldFocus) ?? screen);
    const removals = new MutationObserver(() => {
      if (document.activeElement === document.body) restore();
    });
    const arrival = requestAnimationFrame(() => {
      if (!canHoldFocus(document.activeElement)) restore();
      removals.observe(screen, { childList: true, subtree: true });
    });
    screen.addEventListener("focusin", remember);
    return () => {
      cancelAnimationFrame(arrival);
      removals.disconnect();
      screen.removeEventListener("focusin", remember);
    };
  }, [isInFront]);

  return ref;
}
