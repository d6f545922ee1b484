import { startTransition, useEffect, useState } from "react";

import { afterPaint } from "@/services/afterPaint";

/** False in a component's first frame, which can then leave out what lies below the fold. */
export function useIsPainted(): boolean {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(true))), []);
  return isPainted;
}
