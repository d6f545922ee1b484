import { useEffect } from "react";

import type { Line } from "@/data/line";
import type { Place } from "@/data/local";
import { afterPaint } from "@/services/afterPaint";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { selectLineProgress } from "@/state/learner/selectors";
import { savePlace } from "@/state/learner/thunks";

/** Keeps «Continuar» pointing here. Reviewing a mastered line leaves it where it was. */
export function useSavedPlace({ id, unit_id }: Line, stage: Place["stage"], step: number) {
  const dispatch = useAppDispatch();
  const isMastered = useAppSelector((state) => selectLineProgress(state, id)?.mastered ?? false);
  useEffect(() => {
    if (isMastered) return;
    return afterPaint(() => dispatch(savePlace(unit_id, { line_id: id, stage, step })));
  }, [dispatch, id, isMastered, stage, step, unit_id]);
}
