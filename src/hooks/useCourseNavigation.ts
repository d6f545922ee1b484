import { useNavigation } from "@react-navigation/native";
import { useStore } from "react-redux";

import { selectResumePlace } from "@/state/course/resume";
import { selectUnitAccess } from "@/state/course/selectors";
import { recallUnit } from "@/state/course/thunks";
import { useAppDispatch } from "@/state/hooks";
import { selectIsUnitIntroduced } from "@/state/learner/selectors";
import type { RootState } from "@/state/reducer";

/** The ways into a unit, each of which passes by the paywall when it has to. */
export function useCourseNavigation() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();

  const isPaywalled = (unitId: string) =>
    selectUnitAccess(store.getState(), unitId)?.kind === "paywall";

  function open(unitId: string) {
    navigation.navigate(isPaywalled(unitId) ? "Paywall" : "Unit", { unitId });
  }

  function resume(unitId: string) {
    const state = store.getState();
    const place = selectResumePlace(state, unitId);
    if (isPaywalled(unitId) || !selectIsUnitIntroduced(state, unitId)) open(unitId);
    else if (place) navigation.navigate("Lesson", { unitId, lineId: place.line_id });
    else navigation.navigate("Perform", { unitId });
  }

  const backToMap = () => navigation.navigate("Tabs", { screen: "Course" }, { pop: true });

  function openFromMap(unitId: string) {
    backToMap();
    open(unitId);
  }

  /** Reading the device's copy first is quicker than drawing a placeholder and then the unit. */
  const enter = (unitId: string, way: (unitId: string) => void) =>
    void dispatch(recallUnit(unitId)).then(() => way(unitId));

  return {
    /** For the moment a finger touches a unit, so that it is read by the time the finger lifts. */
    anticipateUnit: (unitId: string) => void dispatch(recallUnit(unitId)),
    openUnit: (unitId: string) => enter(unitId, open),
    /** Goes to the exact line and step, or to Perform once every line is mastered. */
    resumeUnit: (unitId: string) => enter(unitId, resume),
    /** Closes the finished unit's screens first, so that going back leads to the map. */
    moveOnTo: (unitId: string | undefined) => (unitId ? enter(unitId, openFromMap) : backToMap()),
  };
}
