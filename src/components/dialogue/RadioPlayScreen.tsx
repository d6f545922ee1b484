import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/routes";
import { Button, Loading, Screen, TopBar } from "@/components/ui";
import { WithUnit } from "@/components/unit/WithUnit";
import { selectUnitSummaries } from "@/state/course/selectors";
import { useUnit } from "@/state/course/useUnit";
import { useAppSelector } from "@/state/hooks";
import { selectHasLibrary } from "@/state/learner/selectors";
import { selectPerformances } from "@/state/performances/selectors";
import { Theme } from "@/theme";

import { dialogueTrack, performanceTrack } from "./track";
import { TrackPlayer } from "./TrackPlayer";
import { usePerformanceFile } from "./usePerformanceFile";

/** A whole story, one episode after another, each as the learner last performed it. */
export function RadioPlayScreen({ route, navigation }: ScreenProps<"RadioPlay">) {
  const { t } = useTranslation();
  const units = useAppSelector(selectUnitSummaries);
  const [index, setIndex] = useState(0);
  const [hasEnded, setEnded] = useState(false);
  const [unitId = "", nextId] = units
    .flatMap((unit) => (unit.story_id === route.params.storyId ? unit.id : []))
    .slice(index);
  const advance = () => (nextId ? setIndex(index + 1) : setEnded(true));

  // Opened ahead, so that nothing has to load between two episodes.
  useUnit(nextId ?? unitId);

  return (
    <WithUnit key={unitId} unitId={unitId}>
      {(unit) => (
        <Episode unit={unit} onFinished={advance}>
          {nextId && (
            <Button
              tone="link"
              icon="forward-step"
              label={t("dialogue.nextEpisode")}
              onPress={advance}
            />
          )}
          {hasEnded && (
            <Button tone="cue" label={t("dialogue.theEnd")} onPress={navigation.goBack} />
          )}
        </Episode>
      )}
    </WithUnit>
  );
}

/** Where the performance was deleted or is out of reach, the cast plays both parts. */
function Episode(props: Omit<ComponentProps<typeof TrackPlayer>, "track">) {
  const { unit } = props;
  const hasLibrary = useAppSelector(selectHasLibrary);
  const performance = useAppSelector(selectPerformances).find((each) => each.unit_id === unit.id);
  const { path, failure } = usePerformanceFile(performance);
  if (performance && path) {
    return <TrackPlayer key={path} track={performanceTrack(unit, performance, path)} {...props} />;
  }
  if (failure || (hasLibrary && !performance)) {
    return <TrackPlayer track={dialogueTrack(unit)} {...props} />;
  }
  return (
    <Theme stage>
      <Screen header={<TopBar exit="down" />}>
        <Loading />
      </Screen>
    </Theme>
  );
}
