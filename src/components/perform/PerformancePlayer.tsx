import formatDuration from "format-duration";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { PlayButton } from "@/components/audio/PlayButton";
import { FailureNotice, Text, Waveform } from "@/components/ui";
import type { Performance } from "@/data/learner";
import { usePerformanceFile } from "@/hooks/usePerformanceFile";
import { usePosition } from "@/hooks/usePlayer";
import { size, space } from "@/theme";

export function PerformancePlayer({ performance }: { performance: Performance }) {
  const { t } = useTranslation();
  const { peaks, duration_s } = performance;
  const { path, failure } = usePerformanceFile(performance);
  const seconds = usePosition({ path: path ?? "" }, (ms) => Math.floor(ms / 250) / 4) ?? duration_s;
  return (
    <>
      <View style={styles.row}>
        {path ? (
          <PlayButton sound={{ path }} tone="primary" label={t("perform.saved.play")} />
        ) : (
          !failure && <ActivityIndicator aria-label={t("common.loading")} style={styles.wait} />
        )}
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
  wait: { width: size.target, height: size.target },
});
