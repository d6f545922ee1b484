import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/art/Avatar";
import { Chevron, IconBadge, ListCard, Row } from "@/components/ui";
import type { Unit } from "@/data/unit";
import { useCharacters } from "@/hooks/useCourse";
import { useAppSelector } from "@/state/hooks";
import { selectPerformances } from "@/state/performances/selectors";

/** For a performed unit: its latest performance, and an invitation to a part not yet played. */
export function Encore({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const characters = useCharacters(unit.character_ids);
  const performances = useAppSelector(selectPerformances).filter((p) => p.unit_id === unit.id);
  const [latest] = performances;
  const unplayed = characters.find(({ id }) => performances.every((p) => p.character_id !== id));
  if (!latest) return null;
  return (
    <ListCard>
      <Row
        title={t("unit.lastPerformance")}
        titleVariant="strong"
        leading={<IconBadge icon="masks-theater" />}
        trailing={<Chevron />}
        onPress={() => navigation.navigate("Performance", { performanceId: latest.id })}
      />
      {unplayed && (
        <Row
          title={t("unit.otherPart", { name: unplayed.name })}
          titleVariant="strong"
          detail={t("unit.otherPartDetail")}
          leading={<Avatar person={unplayed} size={48} ring="cue" />}
          trailing={<Chevron />}
          onPress={() => navigation.navigate("Perform", { unitId: unit.id, partId: unplayed.id })}
        />
      )}
    </ListCard>
  );
}
