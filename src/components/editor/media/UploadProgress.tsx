import prettyBytes from "pretty-bytes";
import { useTranslation } from "react-i18next";

import { Chip, Notice, ProgressBar, Text } from "@/components/ui";
import type { QueuedUpload } from "@/state/editor/slice";
import { endUpload } from "@/state/editor/uploads";
import { useAppDispatch } from "@/state/hooks";

import { ChipRow } from "../form/layout";
import { Spinner } from "../form/Spinner";
import { RetryChip } from "../frame/Saving";

/** A MediaStore does not count the bytes that it has sent, so the bar moves by steps. */
const PERCENT = { waiting: 10, listing: 30, sending: 65 };

export function UploadProgress({ upload }: { upload: QueuedUpload }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cancel = { label: t("common.cancel"), onPress: () => dispatch(endUpload(upload)) };
  if (upload.failure) {
    const isOffline = upload.failure === "offline";
    return (
      <Notice
        kind={isOffline ? "waiting" : "error"}
        message={t(isOffline ? "editor.upload.offline" : "editor.upload.failed")}
      >
        <RetryChip />
        <Chip tone="card" {...cancel} />
      </Notice>
    );
  }
  const label = t(`editor.upload.${upload.stage}`, { size: prettyBytes(upload.bytes) });
  return (
    <>
      <ChipRow>
        <Spinner />
        <Text variant="small">{label}</Text>
        <Chip tone="quiet" {...cancel} />
      </ChipRow>
      <ProgressBar label={label} percent={PERCENT[upload.stage]} />
    </>
  );
}
