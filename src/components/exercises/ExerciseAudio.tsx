import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { exerciseClip } from "@/components/audio/lineClips";
import { PlayButton } from "@/components/audio/PlayButton";
import { SlowChip } from "@/components/audio/SlowChip";
import { SoundWave } from "@/components/audio/SoundWave";
import { Card } from "@/components/ui";
import type { Exercise, Line } from "@/data/line";
import { usePlayer } from "@/hooks/usePlayer";
import { afterPaint } from "@/services/afterPaint";
import { space } from "@/theme";

export function ExerciseAudio({ exercise, line }: { exercise: Exercise; line: Line }) {
  const { t } = useTranslation();
  const { play } = usePlayer();
  const clip = useMemo(() => exerciseClip(exercise, line), [exercise, line]);

  useEffect(() => afterPaint(() => play(clip.sound)), [play, clip]);

  return (
    <Card style={styles.card}>
      <PlayButton sound={clip.sound} label={t("exercises.listen")} tone="primary" size={64} />
      <SoundWave {...clip} />
      <SlowChip sound={clip.sound} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: space.md },
});
