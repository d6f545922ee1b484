import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ScrollView } from "react-native";

import { characterClip } from "@/components/audio/lineClips";
import { PlaybackNotice } from "@/components/audio/PlaybackNotice";
import { Button, IconButton, Screen, Text } from "@/components/ui";
import type { Line } from "@/data/line";
import type { Unit } from "@/data/unit";
import { usePlayer } from "@/hooks/usePlayer";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useAppSelector } from "@/state/hooks";
import { selectBestTakes } from "@/state/takes/selectors";
import { space } from "@/theme";

import { LineBar } from "./LineBar";
import { SceneTurn } from "./SceneTurn";
import type { Onward } from "./useLineStudy";

/** Keeps the turns just before in view above the one being said. */
const CONTEXT_HEIGHT = 240;

type Props = { unit: Unit; line: Line; onward: Onward; onExit: () => void };

/** The conversation up to `line`, in the learner's own voice wherever they have a take. */
export function SceneSoFar({ unit, line, onward, onExit }: Props) {
  const { t } = useTranslation();
  const { play, stop, isPlaying, isSounding } = usePlayer();
  const animated = !useReducedMotion();
  const bestTakes = useAppSelector(selectBestTakes);
  const scroller = useRef<ScrollView>(null);
  const tops = useRef<number[]>([]);
  const turns = unit.lines.slice(0, line.order).map((said) => {
    const own = bestTakes[said.id];
    return { line: said, sound: own ? { path: own.path } : characterClip(said).sound };
  });

  async function playFrom(index: number) {
    const turn = turns[index];
    if (!turn) return;
    scroller.current?.scrollTo({
      y: Math.max(0, (tops.current[index] ?? 0) - CONTEXT_HEIGHT),
      animated,
    });
    const outcome = await play(turn.sound, { onRetry: () => playFrom(index) });
    if (outcome === "finished") await playFrom(index + 1);
  }

  const onOpen = useEffectEvent(() => void playFrom(0));
  useEffect(() => onOpen(), []);

  return (
    <Screen
      scrollRef={scroller}
      header={<LineBar unit={unit} line={line} />}
      footer={
        <>
          <PlaybackNotice />
          {onward.to !== "exit" && (
            <Button label={t("lesson.scene.stopHere")} tone="soft" onPress={onExit} />
          )}
          <Button label={t(`lesson.onward.${onward.to}`)} onPress={onward.go} />
        </>
      }
    >
      <View style={styles.head}>
        <View style={styles.titles}>
          <Text variant="title" role="heading">
            {t("lesson.scene.title")}
          </Text>
          {turns.some(({ sound }) => "path" in sound) && (
            <Text color="muted">{t("lesson.scene.subtitle")}</Text>
          )}
        </View>
        <IconButton
          icon={isSounding ? "stop" : "play"}
          tone="primary"
          size={56}
          label={t(isSounding ? "lesson.scene.stop" : "lesson.scene.play")}
          onPress={isSounding ? stop : () => playFrom(0)}
        />
      </View>
      {turns.map((turn, index) => (
        <View
          key={turn.line.id}
          onLayout={(event) => (tops.current[index] = event.nativeEvent.layout.y)}
        >
          <SceneTurn
            line={turn.line}
            isOwn={"path" in turn.sound}
            isReply={turn.line.character_id !== unit.lines[0]!.character_id}
            isSounding={isPlaying(turn.sound)}
            onPress={() => playFrom(index)}
          />
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center", gap: space.md, marginBottom: space.sm },
  titles: { flex: 1 },
});
