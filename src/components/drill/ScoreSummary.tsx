import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Announced, Text } from "@/components/ui";
import type { TakeScore } from "@/data/scoring";
import { PASS_MARK } from "@/rules/score";
import { space } from "@/theme";

import { ScoreRing } from "./ScoreRing";
import { WordMark } from "./WordMark";

export function ScoreSummary({ score, words }: TakeScore) {
  const { t } = useTranslation();
  const isPass = score >= PASS_MARK;
  const color = isPass ? "right" : "wrong";
  const title = t(isPass ? "drill.passed" : "drill.missed");
  const marks = (["missed", "polish"] as const).flatMap((mark) => {
    const count = words.filter((word) => word.mark === mark).length;
    return count === 0 ? [] : [{ mark, text: t(`drill.count.${mark}`, { count }) }];
  });
  const spoken = [t("drill.score", { score }), title, ...marks.map(({ text }) => text)].join(". ");

  return (
    <Announced message={spoken} urgent style={styles.summary}>
      <ScoreRing score={score} color={color} />
      <View style={styles.fill}>
        <Text variant="button" color={color}>
          {title}
        </Text>
        {marks.map(({ mark, text }) => (
          <View key={mark} style={styles.legend}>
            <WordMark mark={mark} style={styles.sample} />
            <Text variant="small" color="muted" style={styles.fill}>
              {text}
            </Text>
          </View>
        ))}
        {(!isPass || marks.length === 0) && (
          <Text variant="small" color="muted">
            {isPass ? t("drill.allClear") : t("drill.passMark", { mark: PASS_MARK })}
          </Text>
        )}
      </View>
    </Announced>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: space.md },
  fill: { flex: 1 },
  legend: { flexDirection: "row", alignItems: "center", gap: 6 },
  sample: { width: 19 },
});
