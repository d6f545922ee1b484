import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Announced, Chip, RichText, Text } from "@/components/ui";
import type { Line } from "@/data/line";
import type { Coach } from "@/data/unit";
import { usePlayer } from "@/hooks/usePlayer";
import { helpFor, isOnDetour, mustFallBack, wordSteps } from "@/rules/drill";
import { SLOW_RATE } from "@/services/player/sound";
import { space } from "@/theme";

import { CoachBubble } from "../line-lesson/CoachBubble";
import { MicrophoneCheck } from "./MicrophoneCheck";
import { focusTip, isLeaving } from "./session";
import type { DrillControls } from "./useDrill";

type Props = { controls: DrillControls; line: Line; coach: Coach };

/** The line's note before a take, then the tip for one word, and more help with each miss. */
export function Coaching({ controls, line, coach }: Props) {
  const { t } = useTranslation();
  const { play } = usePlayer();
  const { session, step, takeDetour } = controls;
  const help = helpFor(session.drill);
  const isFallingBack = mustFallBack(session.drill);
  const tip = focusTip(session) ?? session.carriedTip;
  const words = wordSteps(line.text_en).slice(step.range?.from, step.range?.to);
  const canPractise = words.length > 1 && !isLeaving(session);
  const word = canPractise && session.focus !== null ? words[session.focus] : undefined;
  const isFresh = !session.take && tip === null && !isOnDetour(session.drill) && !help.slow;

  if (isFresh && line.pronunciation_note_es !== "") {
    return (
      <CoachBubble coach={coach}>
        <RichText>{line.pronunciation_note_es}</RichText>
      </CoachBubble>
    );
  }

  return (
    <>
      {help.rebuild && session.take && (
        <MicrophoneCheck take={session.take.raw} onRebuild={() => takeDetour(words)} />
      )}
      {(tip !== null || help.slow || isFallingBack) && (
        <CoachBubble coach={coach}>
          {isFallingBack && <Text variant="strong">{t("drill.inParts")}</Text>}
          {tip !== null && (
            <Announced message={tip.replace(/\*/g, "")}>
              <RichText>{tip}</RichText>
            </Announced>
          )}
          <View style={styles.offers}>
            {word && (
              <Chip
                label={t("drill.practiceWord", { word: word.text })}
                english="quoted"
                icon="microphone"
                tone="card"
                onPress={() => takeDetour([word])}
              />
            )}
            {help.slow && (
              <Chip
                label={t("drill.hearSlowly")}
                icon="play"
                tone="card"
                onPress={() => play(controls.coach.sound, { rate: SLOW_RATE })}
              />
            )}
          </View>
        </CoachBubble>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offers: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm, marginBottom: -space.xs },
});
