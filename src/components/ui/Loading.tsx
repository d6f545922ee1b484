import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, space, useColors } from "@/theme";

/** Blank cards of the given heights, where a screen's content is about to be. */
export function Loading({ heights = [160, 72, 220] }: { heights?: number[] }) {
  const { t } = useTranslation();
  const backgroundColor = useColors().track;
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.cards}>
      {heights.map((height, index) => (
        <View
          key={index}
          style={[styles.card, { height, backgroundColor, opacity: 0.8 / (1 + index / 2) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md }, card: { borderRadius: radius.card } });
