import { useTranslation } from "react-i18next";

import { Chip, Notice, Text } from "@/components/ui";
import { selectIsStorageFull } from "@/state/device/slice";
import { discardEdits } from "@/state/editor/edits";
import { selectSaveFailures, selectUnsaved, selectUploads } from "@/state/editor/selectors";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import type { RootState } from "@/state/reducer";
import { syncNow } from "@/state/sync/thunks";

function selectStatus(state: RootState) {
  if (selectUnsaved(state).length > 0) {
    return selectSaveFailures(state).length > 0 ? "unsent" : "saving";
  }
  const uploads = selectUploads(state);
  if (uploads.length === 0) return "saved";
  return uploads.some(({ failure }) => failure) ? "filesUnsent" : "uploading";
}

export function SaveStatus() {
  const { t } = useTranslation();
  const status = useAppSelector(selectStatus);
  return (
    <Text variant="small" color="muted" numberOfLines={1}>
      {t(`editor.save.${status}`)}
    </Text>
  );
}

/** Shows only while a save has failed. */
export function SaveNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [failed] = useAppSelector(selectSaveFailures);
  const isKept = !useAppSelector(selectIsStorageFull);
  if (!failed) return null;
  const { failure, ...address } = failed;
  const reason = failure === "offline" || failure === "denied" ? failure : "failed";
  return (
    <Notice
      kind={failure === "offline" && isKept ? "waiting" : "error"}
      title={t(`editor.save.${reason}`)}
      message={t(isKept ? "editor.save.kept" : "editor.save.notKept")}
    >
      <Chip
        tone="card"
        icon="rotate-right"
        label={t("common.retry")}
        onPress={() => dispatch(syncNow())}
      />
      {failure === "denied" && (
        <Chip
          tone="card"
          label={t("editor.save.discard")}
          onPress={() => dispatch(discardEdits(address))}
        />
      )}
    </Notice>
  );
}
