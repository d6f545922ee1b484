import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconBadge, Text, type IconName } from "@/components/ui";
import { selectUnitSummaries } from "@/state/course/selectors";
import { useAppSelector, useServices } from "@/state/hooks";
import { space } from "@/theme";

/** What the purchase opens, counted from the published course. */
export function Benefits() {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const paid = useAppSelector(selectUnitSummaries).filter((unit) => !unit.is_free);
  const stories = new Set(paid.map((unit) => unit.story_id)).size;
  const lines = paid.flatMap((unit) => unit.line_ids).length;
  const level = paid.at(-1)?.level;
  return (
    // A keyboard stops here, so that it can scroll the page.
    <View role="list" tabIndex={0} style={styles.benefits}>
      {level && (
        <>
          <Benefit
            icon="masks-theater"
            title={t("paywall.episodes", { count: paid.length })}
            detail={t("paywall.stories", { count: stories, level })}
          />
          <Benefit
            icon="microphone"
            title={t("paywall.lines", { lines })}
            detail={t("paywall.linesDetail")}
          />
        </>
      )}
      {mediaStore && (
        <Benefit icon="download" title={t("paywall.offline")} detail={t("paywall.offlineDetail")} />
      )}
    </View>
  );
}

function Benefit({ icon, title, detail }: { icon: IconName; title: string; detail: string }) {
  return (
    <View role="listitem" style={styles.benefit}>
      <IconBadge icon={icon} />
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: space.lg },
  benefit: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1 },
});
