import { useCallback, useEffect } from "react";

import { selectIsOnline } from "@/state/device/slice";
import { useAppDispatch, useAppSelector } from "@/state/hooks";

import { selectUnit, selectUnitAccess, selectUnitStatus, selectUnitSummary } from "./selectors";
import { openUnit } from "./thunks";

/** A unit with its lines. `unit` is set exactly when `status` is `ready`. */
export function useUnit(id: string) {
  const dispatch = useAppDispatch();
  const unit = useAppSelector((state) => selectUnit(state, id));
  const status = useAppSelector((state) => selectUnitStatus(state, id));
  const isOpen = useAppSelector((state) => selectUnitAccess(state, id)?.kind === "open");
  const revision = useAppSelector((state) => selectUnitSummary(state, id)?.revision ?? 0);
  const isOnline = useAppSelector(selectIsOnline);
  const isWanted = isOpen && (unit?.revision ?? 0) < revision;

  const retry = useCallback(() => void dispatch(openUnit(id)), [dispatch, id]);

  // Also runs when the connection returns.
  useEffect(() => {
    if (isWanted) retry();
  }, [isWanted, isOnline, retry]);

  return { unit, status, retry };
}
