import { useTranslation } from "react-i18next";

import { DownloadButton } from "@/components/downloads/DownloadButton";
import { Text, TopBar } from "@/components/ui";
import type { Unit } from "@/data/unit";
import { useEpisodeNumber } from "@/hooks/useCourse";

export function UnitBar({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const number = useEpisodeNumber(unit.id);
  return (
    <TopBar exit="back" actions={<DownloadButton unitIds={[unit.id]} />}>
      <Text variant="strong">
        {t("course.episode", { number })} · {t(`course.scene.${unit.scene}`)}
      </Text>
    </TopBar>
  );
}
