import { useIsFocused } from "@react-navigation/native";
import type { CSSProperties, ReactNode } from "react";

const IN_FRONT: CSSProperties = {
  flex: 1,
  display: "flex",
  flexDirection: "column",
  contain: "strict",
};
const COVERED: CSSProperties = { ...IN_FRONT, contentVisibility: "hidden" };

/** Hides a screen while another covers it, and keeps its layout for its return. */
export function Layer({ children }: { children: ReactNode }) {
  const isInFront = useIsFocused();
  return (
    <div inert={!isInFront} style={isInFront ? IN_FRONT : COVERED}>
      {children}
    </div>
  );
}

/** Under any other kind, the stack hides a screen itself, and its layout is lost. */
export const STACK_PRESENTATION = "transparentModal";
