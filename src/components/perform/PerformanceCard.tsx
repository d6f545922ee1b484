import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Scene } from "@/components/art/Scene";
import { Card, Icon, Text } from "@/components/ui";
import type { UnitSummary } from "@/data/catalog";
import type { Performance } from "@/data/learner";
import { useCharacter } from "@/hooks/useCharacter";
import { useCharacters } from "@/hooks/useCourse";
import { space } from "@/theme";

import { PerformancePlayer } from "./PerformancePlayer";

type Props = { performance: Performance; unit: UnitSummary };

export function PerformanceCard({ performance, unit }: Props) {
  const { t } = useTranslation();
  const { status } = performance;
  const characters = useCharacters(unit.character_ids);
  const { name } = useCharacter(performance.character_id);
  return (
    <Card style={styles.card}>
      <Scene scene={unit.scene} people={characters} />
      <View style={styles.details}>
        <PerformancePlayer performance={performance} />
        <View style={styles.caption}>
          <Text variant="strong">{t("dialogue.youAs", { name })}</Text>
          <View role="status" style={styles.status}>
            <Icon
              name={status === "saved" ? "circle-check" : "cloud-arrow-up"}
              size={15}
              color="right"
            />
            <Text variant="small" color="muted">
              {t(`perform.status.${status}`)}
            </Text>
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  details: { padding: space.lg, gap: space.md },
  caption: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  status: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
