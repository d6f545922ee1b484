import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/routes";
import { PlaybackNotice } from "@/components/audio/PlaybackNotice";
import {
  BelowTheFold,
  Button,
  FailureNotice,
  IconBadge,
  Loading,
  Message,
  Screen,
  Text,
  TopBar,
} from "@/components/ui";
import type { UnitSummary } from "@/data/catalog";
import type { Performance } from "@/data/learner";
import { useEpisodeNumber, useStoryOrder } from "@/hooks/useCourse";
import { useShare } from "@/hooks/useShare";
import { selectUnitSummaries, selectUnitSummary } from "@/state/course/selectors";
import { useAppSelector } from "@/state/hooks";
import { selectHasLibrary } from "@/state/learner/selectors";
import { selectPerformance, selectPerformances } from "@/state/performances/selectors";
import { Theme } from "@/theme";

import { Discoveries } from "./Discoveries";
import { OnwardButton } from "./OnwardButton";
import { PerformanceCard } from "./PerformanceCard";
import { Teaser } from "./Teaser";

export function PerformanceScreen({ route }: ScreenProps<"Performance">) {
  const performance = useAppSelector((state) =>
    selectPerformance(state, route.params.performanceId),
  );
  const unit = useAppSelector(
    (state) => performance && selectUnitSummary(state, performance.unit_id),
  );
  return (
    <Theme storyOrder={useStoryOrder(unit?.story_id)}>
      {performance && unit ? <Saved performance={performance} unit={unit} /> : <Missing />}
    </Theme>
  );
}

function Saved({ performance, unit }: { performance: Performance; unit: UnitSummary }) {
  const { t } = useTranslation();
  const number = useEpisodeNumber(unit.id);
  const next = useAppSelector((state) => selectUnitSummaries(state)[number]);
  const isFirst = useAppSelector((state) => number === 1 && selectPerformances(state).length === 1);
  const share = useShare(performance);
  return (
    <Screen
      header={<TopBar exit="close" />}
      footer={
        <>
          <PlaybackNotice />
          <FailureNotice failure={share.failure} />
          <Button
            tone="soft"
            icon="share-nodes"
            label={t("perform.saved.share")}
            busy={share.isBusy}
            onPress={share.run}
          />
          <OnwardButton unit={unit} next={next} nextNumber={number + 1} />
        </>
      }
    >
      <Text variant="display" role="heading">
        {isFirst ? t("perform.saved.first") : t("perform.saved.title", { number })}
      </Text>
      <PerformanceCard performance={performance} unit={unit} />
      <Teaser unit={unit} next={next} />
      <BelowTheFold>
        <Discoveries unit={unit} />
      </BelowTheFold>
    </Screen>
  );
}

function Missing() {
  const { t } = useTranslation();
  const hasLibrary = useAppSelector(selectHasLibrary);
  const picture = <IconBadge icon="masks-theater" size={96} />;
  return (
    <Screen header={<TopBar exit="close" />}>
      {hasLibrary ? <Message picture={picture} title={t("perform.saved.missing")} /> : <Loading />}
    </Screen>
  );
}
