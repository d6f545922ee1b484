import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, IconBadge, Notice, ProgressBar, Text, Touchable } from "@/components/ui";
import type { UnitSummary } from "@/data/catalog";
import { useEpisodeNumber, useStoryOrder } from "@/hooks/useCourse";
import { useCourseNavigation } from "@/hooks/useCourseNavigation";
import { selectResumePlace, selectUnitToContinue } from "@/state/course/resume";
import { selectUnitAccess, selectUnitProgress } from "@/state/course/selectors";
import { useAppSelector } from "@/state/hooks";
import { selectIsUnitIntroduced } from "@/state/learner/selectors";
import { radius, space, Theme } from "@/theme";

export function ContinueCard() {
  const { t } = useTranslation();
  const unit = useAppSelector(selectUnitToContinue);
  const storyOrder = useStoryOrder(unit?.story_id);
  if (!unit) {
    const [title, message] = [t("course.finished.title"), t("course.finished.message")];
    return <Notice kind="success" icon="trophy" title={title} message={message} />;
  }
  return (
    <Theme storyOrder={storyOrder}>
      <NextStep unit={unit} />
    </Theme>
  );
}

function useStepName({ id, line_ids }: UnitSummary): string {
  const { t } = useTranslation();
  const number = useEpisodeNumber(id);
  const access = useAppSelector((state) => selectUnitAccess(state, id)?.kind);
  const isIntroduced = useAppSelector((state) => selectIsUnitIntroduced(state, id));
  const lineId = useAppSelector((state) => selectResumePlace(state, id)?.line_id);
  if (access === "paywall") return t("course.next.paywall", { number });
  if (!isIntroduced) return t("course.next.start", { number });
  if (!lineId) return t("course.next.perform");
  return t("course.next.line", { line: line_ids.indexOf(lineId) + 1, total: line_ids.length });
}

function NextStep({ unit }: { unit: UnitSummary }) {
  const { t } = useTranslation();
  const { resumeUnit } = useCourseNavigation();
  const step = useStepName(unit);
  const percent = useAppSelector((state) => selectUnitProgress(state, unit.id)?.percent ?? 0);
  return (
    <Touchable onPress={() => resumeUnit(unit.id)} style={styles.target}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <View style={styles.texts}>
            <Text variant="eyebrow" color="accent">
              {step}
            </Text>
            <Text variant="heading" english>
              {unit.title_en}
            </Text>
          </View>
          <IconBadge icon="play" tone="primary" size={56} />
        </View>
        <ProgressBar label={t("course.progress")} percent={percent} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.card },
  card: { gap: space.md },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: space.xs },
});
