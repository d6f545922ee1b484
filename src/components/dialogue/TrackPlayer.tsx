import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PlaybackNotice } from "@/components/audio/PlaybackNotice";
import { IconButton, Screen, Text, TopBar } from "@/components/ui";
import type { Unit } from "@/data/unit";
import { Theme } from "@/theme";

import { Spotlight } from "./Spotlight";
import { Subtitles } from "./Subtitles";
import { SubtitlesSheet } from "./SubtitlesSheet";
import type { Track } from "./track";
import { Transport } from "./Transport";
import { useTrack } from "./useTrack";

type Props = {
  unit: Unit;
  track: Track;
  onFinished: () => void;
  /** What to do next, under the controls. */
  children: ReactNode;
};

/** The full-colour player of a conversation. */
export function TrackPlayer({ unit, track, onFinished, children }: Props) {
  const { t } = useTranslation();
  const controls = useTrack(track, onFinished);
  const [isChoosingSubtitles, setChoosingSubtitles] = useState(false);
  const cue = track.cues[controls.index];
  const subtitlesButton = (
    <IconButton
      icon="closed-captioning"
      label={t("dialogue.subtitles.title")}
      onPress={() => setChoosingSubtitles(true)}
    />
  );
  return (
    <Theme stage>
      <Screen
        header={
          <TopBar exit="down" actions={subtitlesButton}>
            <Text variant="strong" role="heading" centered english>
              {unit.title_en}
            </Text>
          </TopBar>
        }
        footer={
          <>
            <PlaybackNotice />
            <Transport cues={track.cues} controls={controls} />
            {children}
          </>
        }
      >
        {cue && <Spotlight characterIds={unit.character_ids} cue={cue} />}
        {cue && <Subtitles cue={cue} sound={controls.sound} />}
        {isChoosingSubtitles && <SubtitlesSheet onClose={() => setChoosingSubtitles(false)} />}
      </Screen>
    </Theme>
  );
}
