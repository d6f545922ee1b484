import { useTranslation } from "react-i18next";

import { Card, RichText, Text } from "@/components/ui";
import type { Unit } from "@/data/unit";
import { useEpisodeNumber } from "@/hooks/useCourse";

export function Recap({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const isFirst = useEpisodeNumber(unit.id) === 1;
  if (!unit.recap_es) return null;
  return (
    <Card color="tint">
      <Text variant="eyebrow" color="accent" role="heading">
        {t(isFirst ? "unit.opening" : "unit.previously")}
      </Text>
      <RichText>{unit.recap_es}</RichText>
    </Card>
  );
}
