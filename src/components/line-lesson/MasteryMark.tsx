import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CoachPortrait } from "@/components/audio/CoachPortrait";
import { Announced, Button, Card, Divider, Icon, Message, Screen, Text } from "@/components/ui";
import type { Line } from "@/data/line";
import type { Unit } from "@/data/unit";
import { PASS_MARK } from "@/rules/score";
import { useAppSelector } from "@/state/hooks";
import { selectLineProgress } from "@/state/learner/selectors";
import { selectIsAwaitingScore } from "@/state/takes/selectors";
import { space } from "@/theme";

import { LineBar } from "./LineBar";
import type { Onward } from "./useLineStudy";

const BADGES = {
  mastered: { icon: "check", tone: "right" },
  waiting: { icon: "clock", tone: "cue" },
  unfinished: { icon: "bookmark", tone: "primary" },
} as const;

const SIGNS = {
  done: { name: "circle-check", color: "right" },
  waiting: { name: "clock", color: "polish" },
  open: { name: "circle-minus", color: "outline" },
} as const;

type Props = {
  unit: Unit;
  line: Line;
  onward: Onward;
  /** Given when the learner skipped something, or put it off. */
  onFinish: (() => void) | undefined;
};

/** How the line stands at its end. A score that arrives meanwhile changes it in place. */
export function MasteryMark({ unit, line, onward, onFinish }: Props) {
  const { t } = useTranslation();
  const progress = useAppSelector((state) => selectLineProgress(state, line.id));
  const isAwaiting = useAppSelector((state) => selectIsAwaitingScore(state, line.id));
  const standing = onFinish ? "unfinished" : progress?.mastered ? "mastered" : "waiting";
  const title = t(`lesson.mark.${standing}`);
  const score = progress?.pron_best ?? 0;
  const total = line.exercises.length;
  const passed = line.exercises.filter(({ id }) =>
    progress?.passed_exercise_ids.includes(id),
  ).length;

  return (
    <Screen
      header={<LineBar unit={unit} line={line} />}
      footer={
        <>
          {onFinish && <Button label={t("lesson.mark.finishNow")} tone="soft" onPress={onFinish} />}
          <Button label={t(`lesson.onward.${onward.to}`)} onPress={onward.go} />
        </>
      }
    >
      <Announced message={title} urgent style={styles.grow}>
        <Message picture={<CoachPortrait coach={unit.coach} {...BADGES[standing]} />} title={title}>
          <Card style={styles.card}>
            <Text variant="heading" english>
              {line.text_en}
            </Text>
            <Text color="muted" lang="es">
              {line.text_es}
            </Text>
            <Divider />
            {score >= PASS_MARK ? (
              <Fact sign="done" text={t("lesson.mark.spoken", { score })} />
            ) : isAwaiting ? (
              <Fact sign="waiting" text={t("lesson.mark.pending")} />
            ) : (
              <Fact sign="open" text={t("lesson.mark.unspoken")} />
            )}
            {total > 0 && (
              <Fact
                sign={passed === total ? "done" : "open"}
                text={t("lesson.mark.exercises", { passed, total })}
              />
            )}
            {!!progress?.cards?.words.length && <Fact sign="done" text={t("lesson.mark.cards")} />}
          </Card>
        </Message>
      </Announced>
    </Screen>
  );
}

function Fact({ sign, text }: { sign: keyof typeof SIGNS; text: string }) {
  return (
    <View style={styles.fact}>
      <Icon {...SIGNS[sign]} />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  card: { alignSelf: "stretch", marginTop: space.sm, marginHorizontal: -space.sm },
  fact: { flexDirection: "row", alignItems: "center", gap: space.sm },
  text: { flex: 1 },
});
