import { useEffect, useRef } from "react";
import { Platform, type View } from "react-native";

import { afterPaint } from "@/services/afterPaint";

const canHoldFocus = (target: unknown): target is HTMLElement =>
  target instanceof HTMLElement &&
  !target.matches("body, :disabled, [inert], [inert] *") &&
  target.offsetParent !== null;

/** Going back into a field would bring up the keyboard unasked. */
const canRegainFocus = (target: unknown): target is HTMLElement =>
  canHoldFocus(target) && !target.matches(":read-write");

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
    if (!isInFront || Platform.OS !== "web" || !(screen instanceof HTMLElement)) return;

    const restore = () => {
      if (canHoldFocus(document.activeElement)) return;
      giveFocus(lastPath.current.find(canRegainFocus) ?? screen);
    };
    let callOff = afterPaint(restore);
    const restoreSoon = () => {
      callOff();
      callOff = afterPaint(restore);
    };
    const remember = (event: Event) => (lastPath.current = event.composedPath());

    const changes = new MutationObserver(restoreSoon);
    changes.observe(screen, { childList: true, subtree: true, attributeFilter: ["disabled"] });
    screen.addEventListener("focusin", remember);
    screen.addEventListener("focusout", restoreSoon);
    return () => {
      callOff();
      changes.disconnect();
      screen.removeEventListener("focusin", remember);
      screen.removeEventListener("focusout", restoreSoon);
    };
  }, [isInFront]);

  return ref;
}
