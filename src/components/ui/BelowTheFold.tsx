import type { ReactNode } from "react";

import { useIsPainted } from "@/hooks/useIsPainted";

/** The end of a long screen, which follows once the rest is showing. */
export const BelowTheFold = ({ children }: { children: ReactNode }) => useIsPainted() && children;
