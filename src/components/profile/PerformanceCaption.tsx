import formatDuration from "format-duration";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui";
import type { Performance } from "@/data/learner";
import { useCharacter } from "@/hooks/useCharacter";
import { selectIsOnline } from "@/state/device/slice";
import { useAppSelector, useServices } from "@/state/hooks";

function useStatusKey({ status }: Performance) {
  const { mediaStore } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  if (status === "saved" && !mediaStore) return "profile.performances.notUploaded";
  if (status === "saved" && !isOnline) return "profile.performances.uploadsLater";
  return `perform.status.${status}` as const;
}

type Props = { performance: Performance; title: string };

export function PerformanceCaption({ performance, title }: Props) {
  const { t, i18n } = useTranslation();
  const { name } = useCharacter(performance.character_id);
  const status = t(useStatusKey(performance));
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
        {`${t("profile.performances.part", { name, time })}\n${day} · ${status}`}
      </Text>
    </>
  );
}
