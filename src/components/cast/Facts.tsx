import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, Icon, RichText, Text, useRowsToDraw } from "@/components/ui";
import type { Knowledge } from "@/rules/cast";
import { space } from "@/theme";

const FACTS_IN_VIEW = 7;

export function Facts({ name, knowledge }: { name: string; knowledge: Knowledge }) {
  const { t } = useTranslation();
  const { nextFactEpisode } = knowledge;
  const facts = useRowsToDraw(knowledge.facts, FACTS_IN_VIEW);
  if (facts.length === 0 && !nextFactEpisode) return null;
  return (
    <Card style={styles.card}>
      <Text variant="eyebrow" color="accent" role="heading">
        {t("cast.facts", { name })}
      </Text>
      {facts.map(({ text_es, episode }, index) => (
        <View key={index}>
          <RichText>{text_es}</RichText>
          <Text variant="small" color="muted">
            {t("course.episode", { number: episode })}
          </Text>
        </View>
      ))}
      {nextFactEpisode && (
        <View style={styles.locked}>
          <Icon name="lock" size={15} color="muted" />
          <Text color="muted" style={styles.hint}>
            {t("cast.nextFact", { number: nextFactEpisode })}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  locked: { flexDirection: "row", alignItems: "center", gap: space.sm },
  hint: { flex: 1 },
});
