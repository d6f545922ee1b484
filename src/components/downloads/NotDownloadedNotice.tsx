import { useTranslation } from "react-i18next";

import { Chip, Notice } from "@/components/ui";
import { selectIsOnline } from "@/state/device/slice";
import { useAppSelector } from "@/state/hooks";

import { useDownload } from "./useDownload";

/** A unit's text is fetched ahead, so it can open offline although its sound is missing. */
export function NotDownloadedNotice({ unitId }: { unitId: string }) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const download = useDownload([unitId]);
  if (isOnline || !download || download.status === "done") return null;
  const { advance } = download;
  return (
    <Notice
      kind="waiting"
      icon="wifi"
      title={t("downloads.missing.title")}
      message={t(advance ? "downloads.missing.message" : "downloads.missing.requested")}
    >
      {advance && (
        <Chip
          tone="card"
          icon="download"
          label={t("downloads.missing.request")}
          onPress={advance.onPress}
        />
      )}
    </Notice>
  );
}
