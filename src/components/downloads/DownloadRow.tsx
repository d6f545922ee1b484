import { StyleSheet, View } from "react-native";

import { Chip, IconBadge, IconButton, ProgressBar, Row } from "@/components/ui";
import { space } from "@/theme";

import { useDownload } from "./useDownload";

/** A story's download, as a row of its card. A finished one is removed in the settings. */
export function DownloadRow({ unitIds }: { unitIds: string[] }) {
  const download = useDownload(unitIds);
  if (!download) return null;
  const { status, icon, title, detail, percent, advance, undo } = download;
  const isOffer = status === "none";
  return (
    <View>
      <Row
        title={title}
        titleVariant="strong"
        detail={detail}
        detailColor={status === "failed" ? "wrong" : "muted"}
        leading={<IconBadge icon={icon} size={38} />}
        trailing={undo && status !== "done" && <IconButton icon="xmark" tone="quiet" {...undo} />}
        onPress={isOffer ? advance?.onPress : undefined}
      />
      {percent !== null && (
        <View style={styles.progress}>
          <ProgressBar label={title} percent={percent} />
        </View>
      )}
      {advance && !isOffer && (
        <View style={styles.action}>
          <Chip {...advance} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  action: { alignItems: "flex-end", paddingHorizontal: space.lg, paddingBottom: space.xs },
});
