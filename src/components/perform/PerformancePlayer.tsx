import formatDuration from "format-duration";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FailureNotice, IconButton, Text, Waveform } from "@/components/ui";
import type { Performance } from "@/data/learner";
import { usePerformancePlayer } from "@/hooks/usePerformancePlayer";
import { usePosition } from "@/hooks/usePlayer";
import { space } from "@/theme";

export function PerformancePlayer({ performance }: { performance: Performance }) {
  const { t } = useTranslation();
  const { peaks, duration_s } = performance;
  const { sound, isPlaying, isBusy, failure, toggle } = usePerformancePlayer(performance);
  const seconds = usePosition(sound, (ms) => Math.floor(ms / 250) / 4) ?? duration_s;
  const label = t("perform.saved.play");
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon={isPlaying ? "stop" : "play"}
          tone="primary"
          label={isPlaying ? t("audio.stop", { label }) : label}
          busy={isBusy}
          onPress={toggle}
        />
        <Waveform peaks={peaks} played={seconds / duration_s} />
        <Text variant="small" color="muted">
          {formatDuration(seconds * 1000)}
        </Text>
      </View>
      <FailureNotice failure={failure} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", columnGap: space.md },
});
