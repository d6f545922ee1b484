import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RichText, Text } from "@/components/ui";
import type { Line } from "@/data/line";
import { COACH_NAMES, type Coach } from "@/data/unit";
import { emphasisRuns } from "@/rules/emphasis";
import { radius, space, useColors } from "@/theme";

import { CoachBubble } from "./CoachBubble";

export const GrammarNote = memo(function GrammarNote({
  line,
  coach,
}: {
  line: Line;
  coach: Coach;
}) {
  const { t } = useTranslation();
  if (line.grammar_note_es === "" && line.pattern.length === 0) return null;
  return (
    <CoachBubble coach={coach}>
      <Text variant="eyebrow" color="accent">
        {t("lesson.coach", { name: COACH_NAMES[coach] })}
      </Text>
      <RichText>{line.grammar_note_es}</RichText>
      {line.pattern.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.split("|").map((tile, place) => (
            <PatternTile key={place} marked={tile.trim()} />
          ))}
        </View>
      ))}
    </CoachBubble>
  );
});

/** The bold tile is the one to look at. */
function PatternTile({ marked }: { marked: string }) {
  const colors = useColors();
  const runs = emphasisRuns(marked);
  const isCue = runs.some((run) => run.emphasis === "bold");
  return (
    <View style={[styles.tile, { backgroundColor: isCue ? colors.cue : colors.card }]}>
      <Text variant="strong" color={isCue ? "onCue" : "ink"} english>
        {runs.map((run) => run.text)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.xs, marginTop: 2 },
  tile: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
  },
});
