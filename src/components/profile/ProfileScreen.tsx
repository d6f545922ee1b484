import { useTranslation } from "react-i18next";

import { BelowTheFold, Screen, StatTiles, TopBar } from "@/components/ui";
import { useAppSelector } from "@/state/hooks";
import { selectLevel, selectProgressByLine, selectStreak } from "@/state/learner/selectors";

import { AccountCard } from "./AccountCard";
import { LatestPerformances } from "./LatestPerformances";
import { Week } from "./Week";

export function ProfileScreen() {
  const { t } = useTranslation();
  const level = useAppSelector(selectLevel);
  const streak = useAppSelector(selectStreak);
  const progress = useAppSelector(selectProgressByLine);
  const lines = Object.values(progress).filter(({ mastered }) => mastered).length;
  return (
    <Screen header={<TopBar exit="back" title={t("profile.title")} />}>
      <StatTiles
        stats={[
          { value: level, label: t("profile.level") },
          { value: streak, label: t("profile.streak", { count: streak }) },
          { value: lines, label: t("profile.lines", { count: lines }) },
        ]}
      />
      <Week />
      <LatestPerformances />
      <BelowTheFold>
        <AccountCard />
      </BelowTheFold>
    </Screen>
  );
}
