import formatDuration from "format-duration";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui";
import type { Performance } from "@/data/learner";
import { useCharacter } from "@/hooks/useCharacter";
import { selectIsOnline } from "@/state/device/slice";
import { useAppSelector, useServices } from "@/state/hooks";

function useStatusText({ status }: Performance): string {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  if (status === "saved" && !mediaStore) return t("profile.performances.notUploaded");
  if (status === "saved" && !isOnline) return t("profile.performances.uploadsLater");
  return t(`perform.status.${status}`);
}

type Props = { performance: Performance; title: string };

export function PerformanceCaption({ performance, title }: Props) {
  const { t, i18n } = useTranslation();
  const { name } = useCharacter(performance.character_id);
  const status = useStatusText(performance);
  const time = formatDuration(performance.duration_s * 1000);
  const day = new Date(performance.created_at).toLocaleDateString(i18n.language, {
    day: "numeric",
    month: "short",
  });
  return (
    <>
      <Text variant="strong" english>
        {title}
      </Text>
      <Text variant="small" color="muted">
        {t("profile.performances.part", { name, time })}
      </Text>
      <Text variant="small" color="muted">
        {day} · {status}
      </Text>
    </>
  );
}
