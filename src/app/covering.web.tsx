import { useIsFocused } from "@react-navigation/native";
import type { CSSProperties, ReactNode } from "react";

const IN_FRONT: CSSProperties = {
  flex: 1,
  display: "flex",
  flexDirection: "column",
  contain: "strict",
};
const COVERED: CSSProperties = { ...IN_FRONT, contentVisibility: "hidden" };

function Layer({ children }: { children: ReactNode }) {
  const isInFront = useIsFocused();
  return (
    <div inert={!isInFront} style={isInFront ? IN_FRONT : COVERED}>
      {children}
    </div>
  );
}

/**
 * Left to themselves, tabs go on drawing a covered screen, and the stack throws its layout away
 * unless the one above is see-through. This hides it in a way that keeps the layout for its return.
 */
export const covering = {
  screenLayout: ({ children }: { children: ReactNode }) => <Layer>{children}</Layer>,
  presentation: "transparentModal",
};
