import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, IconBadge, Loading, Message, Screen, TopBar } from "@/components/ui";
import type { Unit } from "@/data/unit";
import { useStoryOrder } from "@/hooks/useCourse";
import { selectUnitSummary } from "@/state/course/selectors";
import { useUnit } from "@/state/course/useUnit";
import { useAppSelector } from "@/state/hooks";
import { Theme } from "@/theme";

const ICONS = {
  offline: "wifi",
  failed: "cloud",
  paywall: "lock",
  locked: "lock",
  gone: "eye-slash",
};

type Props = { unitId: string; children: (unit: Unit) => ReactNode };

/** Gives a screen its unit and its story's colours, or says why the unit cannot be opened. */
export function WithUnit({ unitId, children }: Props) {
  const { unit, status, retry } = useUnit(unitId);
  const storyId = useAppSelector((state) => selectUnitSummary(state, unitId)?.story_id);
  return (
    <Theme storyOrder={useStoryOrder(storyId)}>
      {unit ? (
        children(unit)
      ) : status === "loading" || status === "ready" ? (
        <Screen header={<TopBar exit="back" />}>
          <Loading />
        </Screen>
      ) : (
        <Unavailable unitId={unitId} reason={status} onRetry={retry} />
      )}
    </Theme>
  );
}

type UnavailableProps = { unitId: string; reason: keyof typeof ICONS; onRetry: () => void };

function Unavailable({ unitId, reason, onRetry }: UnavailableProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const retry = { label: t("common.retry"), onPress: onRetry };
  const back = { label: t("common.understood"), onPress: navigation.goBack };
  const buy = {
    label: t("unit.seePlan"),
    onPress: () => navigation.navigate("Paywall", { unitId }),
  };
  const action = { offline: retry, failed: retry, paywall: buy, locked: back, gone: back }[reason];
  return (
    <Screen header={<TopBar exit="back" />} footer={<Button {...action} />}>
      <Message
        picture={<IconBadge icon={ICONS[reason]} size={96} />}
        title={t(`unit.status.${reason}.title`)}
        message={t(`unit.status.${reason}.message`)}
      />
    </Screen>
  );
}
