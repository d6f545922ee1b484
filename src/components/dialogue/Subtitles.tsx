import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SpokenText } from "@/components/audio/SpokenText";
import { Text } from "@/components/ui";
import type { Sound } from "@/services/player/sound";
import { selectPreferences } from "@/state/device/slice";
import { useAppSelector } from "@/state/hooks";
import { space } from "@/theme";

import { StageCaption } from "./StageCaption";
import type { Cue } from "./track";

/** The hugest type fits only this much text, and only on a screen this tall. */
const SHORT_LINE = 40;
const TALL_SCREEN = 720;

export function Subtitles({ cue: { line, words }, sound }: { cue: Cue; sound: Sound }) {
  const { height } = useWindowDimensions();
  const shown = useAppSelector((state) => selectPreferences(state).subtitles);
  const roomy = line.text_en.length <= SHORT_LINE ? "stage" : "display";
  return (
    <View style={styles.subtitles}>
      <StageCaption line={line} />
      {(shown === "both" || shown === "english") && (
        <SpokenText
          text={line.text_en}
          sound={sound}
          spans={words}
          variant={height >= TALL_SCREEN ? roomy : "title"}
          centered
        />
      )}
      {(shown === "both" || shown === "spanish") && (
        <Text variant={shown === "both" ? "lead" : "title"} lang="es" centered>
          {line.text_es}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ subtitles: { gap: space.lg } });
