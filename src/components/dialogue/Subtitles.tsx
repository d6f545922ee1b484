import { StyleSheet, View } from "react-native";

import { SpokenText } from "@/components/audio/SpokenText";
import { Text } from "@/components/ui";
import type { Sound } from "@/services/player/sound";
import { selectPreferences } from "@/state/device/slice";
import { useAppSelector } from "@/state/hooks";
import { space, useIsShort } from "@/theme";

import { StageCaption } from "./StageCaption";
import type { Cue } from "./track";

/** The larger type of a pair fits only this much text. */
const SHORT_LINE = 40;
const TYPE = ["stage", "display"] as const;
const SHORT_SCREEN_TYPE = ["title", "heading"] as const;

export function Subtitles({ cue: { line, words }, sound }: { cue: Cue; sound: Sound }) {
  const isShort = useIsShort();
  const shown = useAppSelector((state) => selectPreferences(state).subtitles);
  const [large, small] = isShort ? SHORT_SCREEN_TYPE : TYPE;
  return (
    <View style={isShort ? styles.tight : styles.roomy}>
      <StageCaption line={line} />
      {(shown === "both" || shown === "english") && (
        <SpokenText
          text={line.text_en}
          sound={sound}
          spans={words}
          variant={line.text_en.length <= SHORT_LINE ? large : small}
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

const styles = StyleSheet.create({ roomy: { gap: space.lg }, tight: { gap: space.xs } });
