import type { ColorName } from "@/theme";

import { Icon } from "./Icon";

/** Ends a row that leads somewhere. */
export const Chevron = ({ color = "muted" }: { color?: ColorName }) => (
  <Icon name="chevron-right" size={16} color={color} />
);
