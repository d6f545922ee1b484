import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import { Chip, IconBadge, ListCard, Row, useRowsToDraw } from "@/components/ui";
import type { Line } from "@/data/line";
import type { Unit } from "@/data/unit";
import { useCharacter } from "@/hooks/useCharacter";
import { selectResumePlace } from "@/state/course/resume";
import { useAppSelector } from "@/state/hooks";
import { selectLineProgress } from "@/state/learner/selectors";
import type { RootState } from "@/state/reducer";
import { selectIsAwaitingScore } from "@/state/takes/selectors";
import { radius, useColors, useIsCramped } from "@/theme";

const MARK = 24;
const ROWS_IN_VIEW = 5;

export function LineList({ unit }: { unit: Unit }) {
  const lines = useRowsToDraw(unit.lines, ROWS_IN_VIEW);
  return (
    <ListCard>
      {lines.map((line) => (
        <LineRow key={line.id} line={line} />
      ))}
    </ListCard>
  );
}

function LineRow({ line }: { line: Line }) {
  const navigation = useNavigation();
  return (
    <Row
      title={line.text_en}
      english
      leading={<Avatar person={useCharacter(line.character_id)} mood={line.mood} size={34} />}
      trailing={<MasteryMark line={line} />}
      onPress={() => navigation.navigate("Lesson", { unitId: line.unit_id, lineId: line.id })}
    />
  );
}

function selectStanding(state: RootState, { id, unit_id }: Line) {
  if (selectLineProgress(state, id)?.mastered) return "mastered";
  if (selectIsAwaitingScore(state, id)) return "pending";
  return selectResumePlace(state, unit_id)?.line_id === id ? "next" : "open";
}

function MasteryMark({ line }: { line: Line }) {
  const { t } = useTranslation();
  const colors = useColors();
  const standing = useAppSelector((state) => selectStanding(state, line));
  const isCramped = useIsCramped();
  if (standing === "next" && !isCramped) return <Chip label={t("unit.mark.next")} />;
  return (
    <View role="img" aria-label={t(`unit.mark.${standing}`)}>
      {standing === "mastered" && <IconBadge icon="check" tone="right" size={MARK} />}
      {standing === "pending" && <IconBadge icon="hourglass-half" tone="cue" size={MARK} />}
      {standing === "next" && <IconBadge icon="play" tone="primary" size={MARK} />}
      {standing === "open" && <View style={[styles.ring, { borderColor: colors.outline }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: MARK, height: MARK, borderWidth: 2, borderRadius: radius.round },
});
