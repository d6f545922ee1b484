import { useEffect, useState } from "react";

import { failureKindOf, type FailureKind } from "@/data/failure";

/** Runs `load` once, and again on `retry`. Until it settles there is neither value nor failure. */
export function useLoaded<T>(load: () => Promise<T>) {
  const [outcome, setOutcome] = useState<{ value?: T; failure?: FailureKind }>({});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let isWanted = true;
    load().then(
      (value) => isWanted && setOutcome({ value }),
      (error) => isWanted && setOutcome({ failure: failureKindOf(error) }),
    );
    return () => {
      isWanted = false;
    };
  }, [load, tries]);

  function retry() {
    setOutcome({});
    setTries(tries + 1);
  }

  return { ...outcome, retry };
}
