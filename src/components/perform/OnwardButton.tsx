import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";
import type { UnitSummary } from "@/data/catalog";
import { useCourseNavigation } from "@/hooks/useCourseNavigation";
import { useAppSelector } from "@/state/hooks";
import { selectLevel } from "@/state/learner/selectors";
import { selectIsPreview } from "@/state/session/selectors";

type Props = { unit: UnitSummary; next: UnitSummary | undefined; nextNumber: number };

/** Leads from a performance to whatever comes next: an episode, a new level or the map. */
export function OnwardButton({ unit, next, nextNumber }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { moveOnTo } = useCourseNavigation();
  const level = useAppSelector(selectLevel);
  const isPreview = useAppSelector(selectIsPreview);
  if (isPreview) return <Button label={t("perform.backToEpisode")} onPress={navigation.goBack} />;
  if (next?.level === level && unit.level !== level) {
    return <Button label={t("common.continue")} onPress={() => navigation.navigate("LevelUp")} />;
  }
  const label = next
    ? t("perform.saved.goTo", { number: nextNumber })
    : t("perform.saved.backToCourse");
  return <Button label={label} onPress={() => moveOnTo(next?.id)} />;
}
