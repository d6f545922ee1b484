import { useNavigationState, type Route } from "@react-navigation/native";
import { Activity, type ReactNode } from "react";

import { Layer } from "./Layer";

type Props = { route: Route<string>; children: ReactNode };

/** A preloaded screen is rendered in spare time, and runs no effect until it is opened. */
function Preloadable({ route, children }: Props) {
  const isOpen = useNavigationState(({ routes }) => routes.some(({ key }) => key === route.key));
  return <Activity mode={isOpen ? "visible" : "hidden"}>{children}</Activity>;
}

export const screenLayout = ({ route, children }: Props) => (
  <Layer>
    <Preloadable route={route}>{children}</Preloadable>
  </Layer>
);
