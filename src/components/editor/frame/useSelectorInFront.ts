import { useIsFocused } from "@react-navigation/native";

import { useAppSelector } from "@/state/hooks";
import type { RootState } from "@/state/reducer";

/** Screens under the open one stay mounted. With this, a keystroke does not redraw them all. */
export function useSelectorInFront<T>(select: (state: RootState) => T): T {
  const isInFront = useIsFocused();
  return useAppSelector(select, (before, now) => !isInFront || before === now);
}
