import formatDuration from "format-duration";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Scene } from "@/components/art/Scene";
import { PlayButton } from "@/components/audio/PlayButton";
import { Card, FailureNotice, Icon, Text, Waveform } from "@/components/ui";
import type { UnitSummary } from "@/data/catalog";
import type { Performance } from "@/data/learner";
import { useCharacter } from "@/hooks/useCharacter";
import { useCharacters } from "@/hooks/useCourse";
import { usePerformanceFile } from "@/hooks/usePerformanceFile";
import { usePosition } from "@/hooks/usePlayer";
import { size, space } from "@/theme";

type Props = { performance: Performance; unit: UnitSummary };

export function PerformanceCard({ performance, unit }: Props) {
  const { t } = useTranslation();
  const { peaks, duration_s, status } = performance;
  const characters = useCharacters(unit.character_ids);
  const name = useCharacter(performance.character_id)?.name ?? "";
  const { path, failure } = usePerformanceFile(performance);
  const secondsHeard = usePosition({ path: path ?? "" }, (ms) => Math.floor(ms / 250) / 4);
  return (
    <Card style={styles.card}>
      <Scene scene={unit.scene} people={characters} />
      <View style={styles.details}>
        <View style={styles.row}>
          {path ? (
            <PlayButton sound={{ path }} tone="primary" label={t("perform.saved.play")} />
          ) : (
            !failure && <ActivityIndicator aria-label={t("common.loading")} style={styles.wait} />
          )}
          <Waveform peaks={peaks} played={(secondsHeard ?? duration_s) / duration_s} />
          <Text variant="small" color="muted">
            {formatDuration((secondsHeard ?? duration_s) * 1000)}
          </Text>
        </View>
        <FailureNotice failure={failure} />
        <View style={[styles.row, styles.wrapping]}>
          <Text variant="strong">{t("dialogue.youAs", { name })}</Text>
          <View role="status" style={styles.status}>
            <Icon
              name={status === "saved" ? "circle-check" : "cloud-arrow-up"}
              size={15}
              color="right"
            />
            <Text variant="small" color="muted">
              {t(`perform.status.${status}`)}
            </Text>
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  details: { padding: space.lg, gap: space.md },
  row: { flexDirection: "row", alignItems: "center", columnGap: space.md },
  wrapping: { flexWrap: "wrap", justifyContent: "space-between" },
  wait: { width: size.target, height: size.target },
  status: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
