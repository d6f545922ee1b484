import { useTranslation } from "react-i18next";

import { Chevron, ListCard, Row, SectionTitle } from "@/components/ui";
import { useCourseNavigation } from "@/hooks/useCourseNavigation";
import { selectSeenUnits } from "@/state/course/cast";
import { selectUnitSummaries } from "@/state/course/selectors";
import { useAppSelector } from "@/state/hooks";

export function Episodes({ characterId }: { characterId: string }) {
  const { t } = useTranslation();
  const { openUnit } = useCourseNavigation();
  const all = useAppSelector(selectUnitSummaries);
  const seen = useAppSelector(selectSeenUnits);
  return (
    <>
      <SectionTitle>{t("cast.episodes")}</SectionTitle>
      <ListCard>
        {seen
          .filter((unit) => unit.character_ids.includes(characterId))
          .map((unit) => (
            <Row
              key={unit.id}
              title={unit.title_en}
              titleVariant="strong"
              english
              detail={t("course.episode", { number: all.indexOf(unit) + 1 })}
              trailing={<Chevron />}
              onPress={() => openUnit(unit.id)}
            />
          ))}
      </ListCard>
    </>
  );
}
