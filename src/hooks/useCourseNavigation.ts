import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useStore } from "react-redux";

import { selectResumePlace } from "@/state/course/resume";
import { selectUnitAccess } from "@/state/course/selectors";
import { selectIsUnitIntroduced } from "@/state/learner/selectors";
import type { RootState } from "@/state/reducer";

/** The ways into a unit, each of which passes by the paywall when it has to. */
export function useCourseNavigation() {
  const navigation = useNavigation();
  const store = useStore<RootState>();

  return useMemo(() => {
    const isPaywalled = (unitId: string) =>
      selectUnitAccess(store.getState(), unitId)?.kind === "paywall";

    function openUnit(unitId: string) {
      navigation.navigate(isPaywalled(unitId) ? "Paywall" : "Unit", { unitId });
    }

    /** Goes to the exact line and step, or to Perform once every line is mastered. */
    function resumeUnit(unitId: string) {
      const state = store.getState();
      const place = selectResumePlace(state, unitId);
      if (isPaywalled(unitId) || !selectIsUnitIntroduced(state, unitId)) openUnit(unitId);
      else if (place) navigation.navigate("Lesson", { unitId, lineId: place.line_id });
      else navigation.navigate("Perform", { unitId });
    }

    /** Closes the finished unit's screens first, so that going back leads to the map. */
    function moveOnTo(unitId: string | undefined) {
      navigation.navigate("Tabs", { screen: "Course" }, { pop: true });
      if (unitId) openUnit(unitId);
    }

    return { openUnit, resumeUnit, moveOnTo };
  }, [navigation, store]);
}
