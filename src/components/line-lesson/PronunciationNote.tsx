import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { coachClip } from "@/components/audio/lineClips";
import { Card, Chip, RichText, Text } from "@/components/ui";
import type { Line } from "@/data/line";
import { COACH_NAMES, type Coach } from "@/data/unit";
import { usePlayer } from "@/hooks/usePlayer";
import { SLOW_RATE } from "@/services/player/sound";
import { space } from "@/theme";

export function PronunciationNote({ line, coach }: { line: Line; coach: Coach }) {
  const { t } = useTranslation();
  const { play } = usePlayer();
  const { sound } = coachClip(line);
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <Text variant="eyebrow" color="accent" style={styles.title}>
          {t("lesson.howItSounds")}
        </Text>
        <View style={[styles.head, styles.chips]}>
          <Chip
            label={t("lesson.hear", { name: COACH_NAMES[coach] })}
            icon="play"
            onPress={() => play(sound)}
          />
          <Chip label={t("lesson.slowly")} onPress={() => play(sound, { rate: SLOW_RATE })} />
        </View>
      </View>
      {line.pronunciation_note_es !== "" && (
        <RichText style={styles.note}>{line.pronunciation_note_es}</RichText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, gap: 0 },
  head: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  title: { flexGrow: 1 },
  chips: { flexShrink: 1 },
  note: { marginBottom: space.sm },
});
