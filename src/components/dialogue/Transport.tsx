import formatDuration from "format-duration";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton, StepBar, Text, Touchable } from "@/components/ui";
import { usePosition } from "@/hooks/usePlayer";
import { radius, size, space, useIsShort } from "@/theme";

import type { Cue } from "./track";
import type { TrackControls } from "./useTrack";

export function Transport({ cues, controls }: { cues: Cue[]; controls: TrackControls }) {
  const { t } = useTranslation();
  const { sound, index, speed, isPlaying } = controls;
  const isShort = useIsShort();
  const heardMs = usePosition(sound, (ms) => ms - (ms % 1000));
  return (
    <View style={!isShort && styles.roomy}>
      <StepBar step={index + 1} done={index + 1} total={cues.length} countHidden />
      <View style={styles.times}>
        <Text>{formatDuration(heardMs ?? controls.restingMs)}</Text>
        <Text>{formatDuration(cues.at(-1)?.end_ms ?? 0)}</Text>
      </View>
      <View style={styles.buttons}>
        <View style={styles.side}>
          <IconButton
            icon="rotate-left"
            size={60}
            label={t("dialogue.previousLine")}
            onPress={controls.stepBack}
          />
        </View>
        <IconButton
          icon={isPlaying ? "pause" : "play"}
          tone="primary"
          size={isShort ? 64 : 92}
          label={t(isPlaying ? "dialogue.pause" : "dialogue.play")}
          onPress={isPlaying ? controls.pause : controls.resume}
        />
        <Touchable
          aria-label={t("dialogue.speed", { speed })}
          onPress={controls.changeSpeed}
          style={styles.side}
        >
          <Text variant="button">{speed}×</Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  roomy: { padding: space.sm },
  times: { flexDirection: "row", justifyContent: "space-between", marginTop: space.sm },
  buttons: { flexDirection: "row", alignItems: "center" },
  side: {
    flex: 1,
    minHeight: size.button,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
  },
});
