import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import { characterClip, coachClip } from "@/components/audio/lineClips";
import { PlayButton } from "@/components/audio/PlayButton";
import { SlowChip } from "@/components/audio/SlowChip";
import { SpokenText } from "@/components/audio/SpokenText";
import { Card, Text } from "@/components/ui";
import type { Line } from "@/data/line";
import { useCharacter } from "@/hooks/useCharacter";
import { usePlayer } from "@/hooks/usePlayer";
import { afterPaint } from "@/services/afterPaint";
import { space } from "@/theme";

import { useLineVariant } from "./useLineVariant";

/** The line as its character says it, with its meaning. */
export function LineCard({ line, playsAtOnce }: { line: Line; playsAtOnce: boolean }) {
  const { t } = useTranslation();
  const { play, isPlaying } = usePlayer();
  const speaker = useCharacter(line.character_id);
  const variant = useLineVariant(line.text_en);
  const [character, coach] = [characterClip(line), coachClip(line)];
  const { sound, spans } = isPlaying(coach.sound) ? coach : character;

  useEffect(() => {
    if (playsAtOnce) return afterPaint(() => play({ key: line.character_audio_url }));
  }, [line.character_audio_url, play, playsAtOnce]);

  return (
    <Card style={styles.card}>
      <View style={styles.speaker}>
        <Avatar person={speaker} mood={line.mood} size={40} />
        <Text variant="strong" style={styles.name}>
          {t("lesson.says", { name: speaker.name })}
        </Text>
        <View style={styles.controls}>
          <SlowChip sound={character.sound} />
          <PlayButton
            sound={character.sound}
            label={t("lesson.hear", { name: speaker.name })}
            tone="primary"
          />
        </View>
      </View>
      <SpokenText
        text={line.text_en}
        sound={sound}
        spans={spans}
        variant={variant}
        role="heading"
      />
      <Text variant="lead" color="muted" lang="es">
        {line.text_es}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  speaker: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.md,
    rowGap: space.xs,
  },
  controls: { flexDirection: "row", gap: space.md },
  name: { flexGrow: 1, flexShrink: 1 },
});
