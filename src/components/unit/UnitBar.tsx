import { useTranslation } from "react-i18next";

import { DownloadButton } from "@/components/downloads/DownloadButton";
import { Text, TopBar } from "@/components/ui";
import type { Unit } from "@/data/unit";
import { useEpisodeNumber } from "@/hooks/useCourse";
import { useIsCramped } from "@/theme";

export function UnitBar({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const number = useEpisodeNumber(unit.id);
  const episode = t("course.episode", { number });
  const isCramped = useIsCramped();
  return (
    <TopBar exit="back" actions={<DownloadButton unitIds={[unit.id]} />}>
      <Text variant="strong">
        {isCramped ? episode : `${episode} · ${t(`course.scene.${unit.scene}`)}`}
      </Text>
    </TopBar>
  );
}
