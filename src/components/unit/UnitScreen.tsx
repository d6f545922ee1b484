import type { ScreenProps } from "@/app/routes";
import { useAppSelector } from "@/state/hooks";
import { selectIsUnitIntroduced } from "@/state/learner/selectors";

import { UnitIntro } from "./UnitIntro";
import { UnitOverview } from "./UnitOverview";
import { WithUnit } from "./WithUnit";

export function UnitScreen({ route }: ScreenProps<"Unit">) {
  const { unitId } = route.params;
  const isIntroduced = useAppSelector((state) => selectIsUnitIntroduced(state, unitId));
  return (
    <WithUnit unitId={unitId}>
      {(unit) => (isIntroduced ? <UnitOverview unit={unit} /> : <UnitIntro unit={unit} />)}
    </WithUnit>
  );
}
