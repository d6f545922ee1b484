import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, Text } from "@/components/ui";
import { explainPhonetic } from "@/rules/phoneticSymbols";
import { space } from "@/theme";

export function PhoneticKey({ phonetic }: { phonetic: string }) {
  const { t } = useTranslation();
  return (
    <Card color="tint">
      <Text variant="eyebrow" color="accent">
        {t("lesson.words.symbols")}
      </Text>
      {explainPhonetic(phonetic).map(({ symbol, explanation_es }) => (
        <View key={symbol} style={styles.row}>
          <Text variant="strong" style={styles.symbol}>
            {symbol}
          </Text>
          <Text lang="es" style={styles.explanation}>
            {explanation_es}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  symbol: { minWidth: space.xl },
  explanation: { flex: 1 },
});
