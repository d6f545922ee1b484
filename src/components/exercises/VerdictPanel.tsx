import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Announced, Button, Icon, RichText, Text } from "@/components/ui";
import type { Exercise } from "@/data/line";
import type { Verdict } from "@/rules/answers";
import { CLOSE_LIKENESS } from "@/rules/differences";
import { radius, space, useColors } from "@/theme";

import { AnswerDifferences } from "./AnswerDifferences";

type Props = { exercise: Exercise; verdict: Verdict; isLast: boolean; onNext: () => void };

export function VerdictPanel({ exercise, verdict, isLast, onNext }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  const { correct, differences, why_es } = verdict;
  const tone = correct ? "right" : "wrong";
  const isClose = !correct && differences !== null && differences.likeness >= CLOSE_LIKENESS;
  const title = t(`exercises.${isClose ? "close" : tone}`);
  const spoken = correct ? title : `${title}. ${t("exercises.rightAnswer")}: ${exercise.answer}`;

  return (
    <View style={[styles.panel, { backgroundColor: colors[`${tone}Tint`], paddingBottom }]}>
      <ScrollView tabIndex={0}>
        <Announced message={spoken} urgent style={styles.texts}>
          <View style={styles.title}>
            <Icon name={correct ? "circle-check" : "circle-xmark"} color={tone} size={22} />
            <Text variant="heading" color={tone}>
              {title}
            </Text>
          </View>
          {!correct && differences && <AnswerDifferences {...differences} />}
          {!!why_es && <RichText>{why_es}</RichText>}
          {!correct && !isLast && (
            <Text variant="small" color="muted">
              {t("exercises.comesBack")}
            </Text>
          )}
        </Announced>
      </ScrollView>
      <Button
        label={t(!correct && isLast ? "exercises.tryAgain" : "common.continue")}
        tone={tone}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: "60%",
    padding: space.lg,
    gap: space.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  texts: { gap: space.sm },
  title: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
