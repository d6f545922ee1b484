import { useNavigationState, type Route } from "@react-navigation/native";
import type { ReactNode } from "react";

import { RenderedAhead } from "@/components/ui";

import { Layer } from "./Layer";

type Props = { route: Route<string>; children: ReactNode };

function ScreenLayout({ route, children }: Props) {
  // A preloaded route is not yet among them.
  const isOpen = useNavigationState(({ routes }) => routes.some(({ key }) => key === route.key));
  return (
    <Layer>
      <RenderedAhead isOpen={isOpen}>{children}</RenderedAhead>
    </Layer>
  );
}

export const screenLayout = (props: Props) => <ScreenLayout {...props} />;
