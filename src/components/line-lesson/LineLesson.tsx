import formatDuration from "format-duration";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PlaybackNotice } from "@/components/audio/PlaybackNotice";
import { Button, Card, Icon, Screen, Sheet, Text, Touchable, type IconName } from "@/components/ui";
import type { Line } from "@/data/line";
import { COACH_NAMES, type Unit } from "@/data/unit";
import { radius, space } from "@/theme";

import { GrammarNote } from "./GrammarNote";
import { LessonVideo } from "./LessonVideo";
import { LineBar } from "./LineBar";
import { LineCard } from "./LineCard";
import { PronunciationNote } from "./PronunciationNote";
import { useSavedPlace } from "./useSavedPlace";
import { WordBreakdown } from "./WordBreakdown";

type Props = {
  unit: Unit;
  line: Line;
  canListen: boolean;
  onPractice: () => void;
  /** Given when the exercises, not the drill, are the way on. */
  onExercises: (() => void) | undefined;
};

export function LineLesson({ unit, line, canListen, onPractice, onExercises }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<"words" | "video" | null>(null);
  const close = () => setOpen(null);
  const sheet = {
    onClose: close,
    footer: (
      <>
        <PlaybackNotice />
        <Button label={t("lesson.backToLesson")} tone="soft" onPress={close} />
      </>
    ),
  };
  const videoLabel = line.grammar_video_ms
    ? t("lesson.video.timedTile", { time: formatDuration(line.grammar_video_ms) })
    : t("lesson.video.tile");

  useSavedPlace(line, "lesson", 0);

  return (
    <Screen
      header={<LineBar unit={unit} line={line} />}
      footer={
        <>
          {onExercises && <Button label={t("drill.toExercises")} onPress={onExercises} />}
          <Button
            label={t("lesson.practice")}
            icon="microphone"
            tone={onExercises ? "link" : "primary"}
            onPress={onPractice}
          />
        </>
      }
    >
      <LineCard line={line} playsAtOnce={canListen} />
      {!open && <PlaybackNotice />}
      {line.coach_video_url !== null && open !== "video" && (
        <LessonVideo
          mediaKey={line.coach_video_url}
          label={t("lesson.video.coach", { name: COACH_NAMES[unit.coach] })}
        />
      )}
      <GrammarNote line={line} coach={unit.coach} />
      <PronunciationNote line={line} coach={unit.coach} />
      <View style={styles.tiles}>
        <Tile icon="puzzle-piece" label={t("lesson.breakDown")} onPress={() => setOpen("words")} />
        {line.grammar_video_url !== null && (
          <Tile icon="circle-play" label={videoLabel} onPress={() => setOpen("video")} />
        )}
      </View>
      {open === "words" && (
        <Sheet title={t("lesson.words.title")} {...sheet}>
          <WordBreakdown line={line} />
        </Sheet>
      )}
      {open === "video" && line.grammar_video_url !== null && (
        <Sheet title={t("lesson.video.grammar")} {...sheet}>
          <LessonVideo
            mediaKey={line.grammar_video_url}
            label={t("lesson.video.grammar")}
            playsAtOnce
          />
        </Sheet>
      )}
    </Screen>
  );
}

function Tile({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Card style={styles.face}>
        <Icon name={icon} color="meter" size={20} />
        <Text variant="strong">{label}</Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  tile: { flexGrow: 1, borderRadius: radius.card },
  face: { flexDirection: "row", alignItems: "center" },
});
