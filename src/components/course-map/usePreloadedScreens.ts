import { useFocusEffect, useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useCallback } from "react";
import { shallowEqual } from "react-redux";

import type { Routes } from "@/app/routes";
import { selectResumePlace, selectUnitToContinue } from "@/state/course/resume";
import { selectUnit } from "@/state/course/selectors";
import { useAppSelector } from "@/state/hooks";
import { selectHasLibrary } from "@/state/learner/selectors";
import type { RootState } from "@/state/reducer";

/** Long enough for a phone to finish sliding back to the map. */
const REST_MS = 300;

const selectPresentUnitId = (state: RootState) =>
  selectUnit(state, selectUnitToContinue(state)?.id ?? "")?.id;

/** Renders the screens that are one tap from the map while the learner looks at it. */
export function usePreloadedScreens() {
  const stack = useNavigation().getParent<NativeStackNavigationProp<Routes>>();
  const hasLibrary = useAppSelector(selectHasLibrary);
  const unitId = useAppSelector(selectPresentUnitId);
  const lineId = useAppSelector((state) => unitId && selectResumePlace(state, unitId)?.line_id);

  useFocusEffect(
    useCallback(() => {
      if (!hasLibrary) return;
      const preloadOnce: typeof stack.preload = (...target) => {
        const isThere = stack
          .getState()
          .preloadedRoutes.some(
            ({ name, params }) => name === target[0] && shallowEqual(params, target[1]),
          );
        if (!isThere) stack.preload(...target);
      };
      const timer = setTimeout(() => {
        if (unitId && lineId) preloadOnce("Lesson", { unitId, lineId });
        if (unitId) preloadOnce("Unit", { unitId });
        preloadOnce("Cards");
        preloadOnce("Profile");
      }, REST_MS);
      return () => clearTimeout(timer);
    }, [hasLibrary, lineId, stack, unitId]),
  );
}
