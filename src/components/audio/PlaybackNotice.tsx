import { useTranslation } from "react-i18next";

import { Chip, Notice } from "@/components/ui";
import { usePlayer } from "@/hooks/usePlayer";

/** Shows only while the last sound has failed to play. */
export function PlaybackNotice() {
  const { t } = useTranslation();
  const { retry } = usePlayer();
  if (!retry) return null;
  return (
    <Notice kind="error" message={t("audio.failed")}>
      <Chip label={t("common.retry")} icon="rotate-right" tone="card" onPress={retry} />
    </Notice>
  );
}
