import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import { Card, RichText, Text } from "@/components/ui";
import type { UnitSummary } from "@/data/catalog";
import { useCharacters } from "@/hooks/useCourse";
import { space, useIsCramped } from "@/theme";

export function Teaser({ unit, next }: { unit: UnitSummary; next: UnitSummary | undefined }) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const coming = useCharacters((next ?? unit).character_ids);
  const face = coming.find(({ id }) => !unit.character_ids.includes(id)) ?? coming[0];
  if (!unit.teaser_es) return null;
  return (
    <Card color="deep" style={styles.card}>
      {face && !isCramped && <Avatar person={face} size={64} />}
      <View style={styles.texts}>
        <Text variant="eyebrow" color="cue" role="heading">
          {t(next ? "perform.saved.nextEpisode" : "perform.saved.epilogue")}
        </Text>
        <RichText color="onMain">{unit.teaser_es}</RichText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: space.xs },
});
