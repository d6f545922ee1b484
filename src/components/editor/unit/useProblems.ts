import { useMemo } from "react";

import type { PublishProblem } from "@/data/editing";
import type { Draft } from "@/data/unit";
import { needsEditor } from "@/rules/editing/standing";
import { publishProblems } from "@/rules/publishing";
import { selectSurroundings } from "@/state/editor/selectors";
import { useAppSelector } from "@/state/hooks";

/** What the editor has yet to do, by the same rule that the server publishes by. */
export function useProblems(draft: Draft): PublishProblem[] {
  const surroundings = useAppSelector(selectSurroundings);
  return useMemo(
    () => publishProblems(draft, surroundings).filter(needsEditor),
    [draft, surroundings],
  );
}
