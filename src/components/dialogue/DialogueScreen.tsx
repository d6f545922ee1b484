import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/routes";
import { Button } from "@/components/ui";
import { WithUnit } from "@/components/unit/WithUnit";
import { selectResumePlace } from "@/state/course/resume";
import { useAppSelector } from "@/state/hooks";

import { dialogueTrack } from "./track";
import { TrackPlayer } from "./TrackPlayer";

export function DialogueScreen({ route, navigation }: ScreenProps<"Dialogue">) {
  const { unitId } = route.params;
  const { t } = useTranslation();
  const lineId = useAppSelector((state) => selectResumePlace(state, unitId)?.line_id);
  const [wasHeard, setHeard] = useState(false);
  const goOn = () =>
    lineId
      ? navigation.replace("Lesson", { unitId, lineId })
      : navigation.replace("Perform", { unitId });
  return (
    <WithUnit unitId={unitId}>
      {(unit) => (
        <TrackPlayer unit={unit} track={dialogueTrack(unit)} onFinished={() => setHeard(true)}>
          {wasHeard && (
            <Button tone="cue" label={t(lineId ? "unit.learn" : "unit.perform")} onPress={goOn} />
          )}
        </TrackPlayer>
      )}
    </WithUnit>
  );
}
