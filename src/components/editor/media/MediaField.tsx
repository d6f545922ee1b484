import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import type { MediaKey } from "@/data/basics";
import type { Timing } from "@/data/line";
import { selectUpload } from "@/state/editor/selectors";
import type { Target } from "@/state/editor/uploads";
import { useAppSelector, useServices } from "@/state/hooks";
import { space } from "@/theme";

import { useCanEdit } from "../form/CanEdit";

import { FilePreview } from "./FilePreview";
import { MediaActions } from "./MediaActions";
import { UploadProgress } from "./UploadProgress";

type Props = {
  label: string;
  target: Target;
  mediaKey: MediaKey | null;
  timing?: Timing | null;
  /** The English to read aloud when recording. */
  script?: string;
  /** What happens while there is no file. */
  fallback?: string;
};

/** One recording, video or picture: what is there, what is on its way, and how to replace it. */
export function MediaField({ mediaKey, timing, fallback, ...field }: Props) {
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  const { mediaStore } = useServices();
  const upload = useAppSelector((state) => selectUpload(state, field.target.slot));
  const note = fallback ?? (!canEdit && t("editor.media.none"));
  return (
    <View role="group" aria-label={field.label} style={styles.field}>
      <Text variant="label" aria-hidden>
        {field.label}
      </Text>
      {upload && <UploadProgress upload={upload} />}
      {!upload && mediaKey !== null && <FilePreview mediaKey={mediaKey} timing={timing} />}
      {!upload && mediaKey === null && note !== false && (
        <Text variant="small" color="muted">
          {note}
        </Text>
      )}
      {canEdit && !mediaStore && (
        <Text variant="small" color="muted">
          {t("editor.media.unavailable")}
        </Text>
      )}
      {canEdit && mediaStore && !upload && <MediaActions {...field} hasFile={mediaKey !== null} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs, paddingVertical: space.xs } });
