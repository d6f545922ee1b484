import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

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
  const navigation = useNavigation();
  const hasLibrary = useAppSelector(selectHasLibrary);
  const unitId = useAppSelector(selectPresentUnitId);
  const lineId = useAppSelector((state) => unitId && selectResumePlace(state, unitId)?.line_id);

  useFocusEffect(
    useCallback(() => {
      if (!hasLibrary) return;
      const timer = setTimeout(() => {
        if (unitId && lineId) navigation.preload("Lesson", { unitId, lineId });
        if (unitId) navigation.preload("Unit", { unitId });
        navigation.preload("Cards");
        navigation.preload("Profile");
      }, REST_MS);
      return () => clearTimeout(timer);
    }, [hasLibrary, lineId, navigation, unitId]),
  );
}
