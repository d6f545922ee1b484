import { StyleSheet, View } from "react-native";

import { Chip, IconBadge, IconButton, ProgressBar, Row } from "@/components/ui";
import { space } from "@/theme";

import { useDownload } from "./useDownload";

/** A story's download, as a row of its card. A finished one is removed in the settings. */
export function DownloadRow({ unitIds }: { unitIds: string[] }) {
  const download = useDownload(unitIds);
  if (!download) return null;
  const { status, icon, title, detail, percent, advance, undo } = download;
  return (
    <View>
      <Row
        title={title}
        titleVariant="strong"
        detail={detail}
        detailColor={status === "failed" ? "wrong" : "muted"}
        leading={percent === null && <IconBadge icon={icon} size={38} />}
        onPress={status === "none" ? advance?.onPress : undefined}
      />
      {undo && status !== "done" && (
        <View style={styles.controls}>
          <View style={[styles.fill, advance && styles.atStart]}>
            {percent !== null && <ProgressBar label={title} percent={percent} />}
            {advance && <Chip {...advance} />}
          </View>
          <IconButton icon="xmark" tone="quiet" {...undo} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: -space.sm,
    paddingLeft: space.lg,
    paddingBottom: space.xs,
  },
  fill: { flex: 1 },
  atStart: { alignItems: "flex-start" },
});
