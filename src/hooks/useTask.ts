import { useRef, useState } from "react";

import { failureKindOf, type FailureKind } from "@/data/failure";

/** Runs what a tap starts, once at a time, and keeps why it failed. */
export function useTask<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>) {
  const isRunning = useRef(false);
  const [state, setState] = useState<{ isBusy: boolean; failure?: FailureKind }>({ isBusy: false });

  async function run(...args: Args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true });
    const failure = await work(...args).then(() => undefined, failureKindOf);
    isRunning.current = false;
    setState({ isBusy: false, failure });
  }

  return { run, ...state };
}
