import { useState } from "react";

import type { PublishProblem } from "@/data/editing";
import type { Draft } from "@/data/unit";
import { useTask } from "@/hooks/useTask";
import { stopsPreview } from "@/rules/editing/standing";
import { openPreview, type Preview } from "@/state/editor/preview";
import { publishUnit, unpublishUnit } from "@/state/editor/publishing";
import { useAppDispatch } from "@/state/hooks";

import { useProblems } from "./useProblems";

type Action = "publish" | "unpublish" | "preview";
type Verdict = { draft: Draft; problems: PublishProblem[] };

export type Release = ReturnType<typeof useRelease>;

/** Publishing, withdrawing and previewing, one at a time, and what stood in the way of the last. */
export function useRelease(draft: Draft) {
  const dispatch = useAppDispatch();
  const remaining = useProblems(draft);
  const [action, setAction] = useState<Action>("publish");
  const [verdict, setVerdict] = useState<Verdict | null>(null);
  const [preview, setPreview] = useState<Preview | null>(null);

  const task = useTask(async (wanted: Action) => {
    setAction(wanted);
    setVerdict(null);
    if (wanted === "unpublish") return dispatch(unpublishUnit(draft.id));
    if (wanted === "publish") return setVerdict(await dispatch(publishUnit(draft.id)));
    const opened = await dispatch(openPreview(draft.id));
    setVerdict(opened);
    setPreview(opened.preview);
  });

  /** A refusal shrinks as the editor works through it. */
  function objections() {
    if (!verdict?.problems.length) return [];
    if (verdict.draft === draft) return verdict.problems;
    return action === "preview" ? remaining.filter(stopsPreview) : remaining;
  }

  return { ...task, action, problems: objections(), preview, closePreview: () => setPreview(null) };
}
