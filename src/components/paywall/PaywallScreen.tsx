import { useEffect } from "react";

import type { ScreenProps } from "@/app/routes";
import { selectUnitAccess } from "@/state/course/selectors";
import { useAppSelector } from "@/state/hooks";
import { selectIsEntitled } from "@/state/session/selectors";
import { Theme } from "@/theme";

import { CourseOpen } from "./CourseOpen";
import { Offer } from "./Offer";

/** The offer wears the colours of the story that the learner has yet to reach. */
const STORY_AHEAD = 2;

export function PaywallScreen({ route, navigation }: ScreenProps<"Paywall">) {
  const unitId = route.params?.unitId;
  const isEntitled = useAppSelector(selectIsEntitled);
  const access = useAppSelector((state) => unitId && selectUnitAccess(state, unitId)?.kind);

  useEffect(() => {
    if (unitId && access === "open") navigation.popTo("Unit", { unitId });
  }, [access, navigation, unitId]);

  return (
    <Theme storyOrder={STORY_AHEAD}>
      {isEntitled && access !== "open" ? <CourseOpen /> : <Offer />}
    </Theme>
  );
}
