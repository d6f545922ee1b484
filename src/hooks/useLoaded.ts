import { useEffect, useEffectEvent, useState } from "react";

import { failureKindOf, type FailureKind } from "@/data/failure";

type Outcome<T> = { subject?: unknown; value?: T; failure?: FailureKind };

/**
 * Runs `load` for each `subject`; until it settles there is neither value nor failure. A new
 * `occasion`, such as the connection's return, runs it again and keeps the last outcome meanwhile.
 */
export function useLoaded<T>(load: () => Promise<T>, subject?: unknown, occasion?: unknown) {
  const [outcome, setOutcome] = useState<Outcome<T>>({});
  const [tries, setTries] = useState(0);
  const start = useEffectEvent(load);

  useEffect(() => {
    let isWanted = true;
    start().then(
      (value) => isWanted && setOutcome({ subject, value }),
      (error) => isWanted && setOutcome({ subject, failure: failureKindOf(error) }),
    );
    return () => {
      isWanted = false;
    };
  }, [subject, occasion, tries]);

  function retry() {
    setOutcome({});
    setTries(tries + 1);
  }

  const { value, failure }: Outcome<T> = outcome.subject === subject ? outcome : {};
  return { value, failure, retry };
}
