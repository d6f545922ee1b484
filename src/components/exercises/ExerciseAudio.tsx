import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PlayButton } from "@/components/audio/PlayButton";
import { SlowChip } from "@/components/audio/SlowChip";
import { SoundWave } from "@/components/audio/SoundWave";
import { Card } from "@/components/ui";
import type { Exercise, Line } from "@/data/line";
import { usePlayer } from "@/hooks/usePlayer";
import { space } from "@/theme";

export function ExerciseAudio({ exercise, line }: { exercise: Exercise; line: Line }) {
  const { t } = useTranslation();
  const { play } = usePlayer();
  const key = exercise.audio_url ?? line.character_audio_url;
  const { peaks, duration_ms } = exercise.audio_timing ?? line.character_timing;

  useEffect(() => void play({ key }), [play, key]);

  return (
    <Card style={styles.card}>
      <PlayButton sound={{ key }} label={t("exercises.listen")} tone="primary" size={64} />
      <SoundWave sound={{ key }} peaks={peaks} durationMs={duration_ms} />
      <SlowChip sound={{ key }} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: space.md },
});
