import { useTranslation } from "react-i18next";

import { Button, Sheet, Text } from "@/components/ui";
import type { UnitSummary } from "@/data/catalog";
import { useEpisodeNumber } from "@/hooks/useCourse";

type Props = { blocker: UnitSummary; onClose: () => void };

/** Says which performance opens a locked unit. */
export function NotYetSheet({ blocker, onClose }: Props) {
  const { t } = useTranslation();
  const number = useEpisodeNumber(blocker.id);
  return (
    <Sheet
      title={t("course.notYet.title")}
      onClose={onClose}
      footer={<Button tone="soft" label={t("common.understood")} onPress={onClose} />}
    >
      <Text color="muted" english="quoted">
        {t("course.notYet.message", { number, title: blocker.title_en })}
      </Text>
    </Sheet>
  );
}
