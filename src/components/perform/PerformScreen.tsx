import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/routes";
import { IconBadge, Message, Screen, TopBar } from "@/components/ui";
import { WithUnit } from "@/components/unit/WithUnit";
import { selectUnitProgress } from "@/state/course/selectors";
import { useAppSelector } from "@/state/hooks";

import { PartChoice } from "./PartChoice";
import { Stage } from "./Stage";

export function PerformScreen({ route, navigation }: ScreenProps<"Perform">) {
  const { unitId, partId } = route.params;
  const canPerform = useAppSelector((state) => selectUnitProgress(state, unitId)?.canPerform);
  return (
    <WithUnit unitId={unitId}>
      {(unit) => {
        if (!canPerform) return <NotReady />;
        if (!partId || !unit.character_ids.includes(partId)) {
          return <PartChoice unit={unit} onChoose={(id) => navigation.setParams({ partId: id })} />;
        }
        return (
          <Stage
            key={`${partId} ${unit.revision}`}
            unit={unit}
            partId={partId}
            onSaved={(performanceId) => navigation.replace("Performance", { performanceId })}
          />
        );
      }}
    </WithUnit>
  );
}

function NotReady() {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar exit="back" />}>
      <Message
        picture={<IconBadge icon="lock" size={96} />}
        title={t("unit.performHint")}
        message={t("perform.notReady")}
      />
    </Screen>
  );
}
