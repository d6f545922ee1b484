import { useTranslation } from "react-i18next";

import { Chip, Notice, Text } from "@/components/ui";
import type { Address } from "@/data/material";
import { selectIsOnline, selectIsStorageFull } from "@/state/device/slice";
import {
  selectCopy,
  selectSaveFailures,
  selectUnsaved,
  selectUploads,
} from "@/state/editor/selectors";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import type { RootState } from "@/state/reducer";
import { syncNow } from "@/state/sync/thunks";

import { DiscardChip } from "./DiscardChip";

const WORTH_A_LOOK = ["conflict", "unsent", "filesUnsent"];

function selectStatus(state: RootState, address: Address) {
  if (selectCopy(state, address)?.conflicts.length) return "conflict";
  if (selectUnsaved(state).length > 0) {
    return selectSaveFailures(state).length > 0 ? "unsent" : "saving";
  }
  const uploads = selectUploads(state);
  if (uploads.length === 0) return "saved";
  return uploads.some(({ failure }) => failure) ? "filesUnsent" : "uploading";
}

export function SaveStatus({ address }: { address: Address }) {
  const { t } = useTranslation();
  const status = useAppSelector((state) => selectStatus(state, address));
  return (
    <Text variant="small" color={WORTH_A_LOOK.includes(status) ? "polish" : "muted"}>
      {t(`editor.save.${status}`)}
    </Text>
  );
}

/** Offline there is nothing to try: the connection's return sends everything. */
export function RetryChip() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectIsOnline)) return null;
  return (
    <Chip
      tone="card"
      icon="rotate-right"
      label={t("common.retry")}
      onPress={() => dispatch(syncNow())}
    />
  );
}

/** Shows only while a save has failed. */
export function SaveNotice() {
  const { t } = useTranslation();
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
      <RetryChip />
      {failure === "denied" && <DiscardChip address={address} />}
    </Notice>
  );
}
