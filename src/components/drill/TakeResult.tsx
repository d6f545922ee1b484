import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Notice, Text } from "@/components/ui";
import { space, useColors } from "@/theme";

import { RING_SIZE } from "./ScoreRing";
import { ScoreSummary } from "./ScoreSummary";
import type { Session } from "./session";

export function TakeResult({ take, isScoring }: Pick<Session, "take" | "isScoring">) {
  const { t } = useTranslation();
  const colors = useColors();
  if (isScoring) {
    return (
      <View style={styles.scoring}>
        <ActivityIndicator aria-hidden size="large" color={colors.meter} style={styles.spinner} />
        <Text color="muted">{t("drill.scoring")}</Text>
      </View>
    );
  }
  switch (take?.status) {
    case "scored":
      return <ScoreSummary {...take.result} />;
    case "pending":
      return <Notice kind="waiting" title={t("drill.pending")} message={t("drill.pendingWhy")} />;
    case "silent":
      return <Notice icon="microphone-slash" message={t("audio.notice.unheard")} />;
    case "refused":
      return <Notice kind="error" message={t(`common.failure.${take.failure}`)} />;
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  scoring: { flexDirection: "row", alignItems: "center", gap: space.md },
  spinner: { width: RING_SIZE, height: RING_SIZE },
});
