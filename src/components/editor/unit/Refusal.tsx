import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Announced, Card, Chevron, Icon, Row, Text } from "@/components/ui";
import type { PublishProblem } from "@/data/editing";
import type { Draft } from "@/data/unit";
import { space } from "@/theme";

import { useEditorNavigation } from "../routes";

type Props = { title: string; draft: Draft; problems: PublishProblem[] };

/** Each thing that a unit lacks. A tap goes to where it is put right. */
export function Refusal({ title, draft, problems }: Props) {
  if (problems.length === 0) return null;
  return (
    <Announced message={title} urgent>
      <Card color="wrongTint" style={styles.card}>
        <View style={styles.heading}>
          <Icon name="triangle-exclamation" color="wrong" />
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
        </View>
        {problems.map((problem, index) => (
          <ProblemRow key={index} draft={draft} problem={problem} />
        ))}
      </Card>
    </Announced>
  );
}

function ProblemRow({ draft, problem }: { draft: Draft; problem: PublishProblem }) {
  const { t } = useTranslation();
  const { navigate } = useEditorNavigation();
  const { code, line_id: lineId, exercise_id: exerciseId } = problem;
  const unitId = draft.id;
  const number = draft.lines.findIndex(({ id }) => id === lineId) + 1;
  const isOfCast = code === "unknown_character" && !lineId;

  function wayThere() {
    const characterId = code === "unnamed_speaker" && draft.lines[number - 1]?.character_id;
    if (characterId) return () => navigate("EditorCharacter", { unitId, characterId });
    if (lineId && exerciseId)
      return () => navigate("EditorExercise", { unitId, lineId, exerciseId });
    if (lineId) return () => navigate("EditorLine", { unitId, lineId });
    if (isOfCast) return () => navigate("EditorCast", { unitId });
    if (code === "unknown_story") return () => navigate("EditorDetails", { unitId });
    if (code === "untitled_story") return () => navigate("EditorStories");
  }

  const onPress = wayThere();
  const title = t(`editor.problem.${isOfCast ? "unknown_mention" : code}`, { number });
  return <Row title={title} trailing={onPress && <Chevron />} onPress={onPress} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingBottom: space.xs, gap: 0 },
  heading: { flexDirection: "row", gap: space.sm, paddingHorizontal: space.lg },
  title: { flex: 1 },
});
