import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ConfirmSheet, FailureNotice, IconButton, Notice } from "@/components/ui";
import type { Performance } from "@/data/learner";
import { usePerformancePlayer } from "@/hooks/usePerformancePlayer";
import { useShare } from "@/hooks/useShare";
import { selectUnitSummary } from "@/state/course/selectors";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { deletePerformance } from "@/state/performances/thunks";
import { size, space, useIsCramped } from "@/theme";

import { PerformanceCaption } from "./PerformanceCaption";

type Props = { performance: Performance };

export const PerformanceRow = memo(function PerformanceRow({ performance }: Props) {
  const { t } = useTranslation();
  const unit = useAppSelector((state) => selectUnitSummary(state, performance.unit_id));
  const title = unit?.title_en ?? t("profile.performances.withdrawn");
  const player = usePerformancePlayer(performance);
  const share = useShare(performance);
  const failure = player.failure ?? share.failure;
  const isElsewhere = failure === "not_found" && performance.status === "saved";
  const isCramped = useIsCramped();
  const action = player.isPlaying ? "stop" : "play";
  return (
    <View role="group" aria-label={title} style={styles.performance}>
      <View style={styles.row}>
        <IconButton
          icon={action}
          tone={player.isPlaying ? "primary" : "soft"}
          label={t(`profile.performances.${action}`, { title })}
          busy={player.isBusy}
          onPress={player.toggle}
        />
        <View style={[styles.caption, isCramped && styles.wide]}>
          <PerformanceCaption performance={performance} title={title} />
        </View>
        <View style={styles.actions}>
          <IconButton
            icon="share-nodes"
            tone="quiet"
            label={t("profile.performances.share", { title })}
            busy={share.isBusy}
            onPress={share.run}
          />
          <DeleteButton performance={performance} title={title} />
        </View>
      </View>
      {isElsewhere ? (
        <Notice message={t("profile.performances.elsewhere")} />
      ) : (
        <FailureNotice failure={failure} />
      )}
    </View>
  );
});

function DeleteButton({ performance, title }: Props & { title: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash"
        tone="quiet"
        label={t("profile.performances.delete", { title })}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t("profile.performances.confirmTitle")}
          message={t("profile.performances.confirmMessage", { title })}
          confirmLabel={t("profile.performances.confirm")}
          onConfirm={() => dispatch(deletePerformance(performance.id))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  performance: { padding: space.md, gap: space.sm },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  caption: { flexGrow: 1, flexBasis: 2 * size.target, paddingLeft: space.md },
  wide: { flexBasis: "75%" },
  actions: { flexDirection: "row", marginLeft: "auto", marginRight: -space.sm },
});
