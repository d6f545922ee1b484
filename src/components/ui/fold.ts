import { startTransition, useEffect, useState, type ReactNode } from "react";

import { afterPaint } from "@/services/afterPaint";

export function useIsPainted(): boolean {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(true))), []);
  return isPainted;
}

/** The end of a long screen, which follows once the first frame is showing. */
export const BelowTheFold = ({ children }: { children: ReactNode }) => useIsPainted() && children;

/** For a list that crosses the fold: as many rows as a phone shows, and after a frame all. */
export const useRowsToDraw = <Row>(rows: Row[], inView: number): Row[] =>
  useIsPainted() ? rows : rows.slice(0, inView);
