import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/art/Avatar";
import { RadioPlayRow } from "@/components/dialogue/RadioPlayRow";
import { ListCard, Notice, Row } from "@/components/ui";
import type { UnitSummary } from "@/data/catalog";
import { useCharacter } from "@/hooks/useCharacter";
import { withoutEmphasis } from "@/rules/emphasis";
import { selectFinishedStoryIds } from "@/state/course/cast";
import { useAppSelector } from "@/state/hooks";
import { selectIsPreview } from "@/state/session/selectors";
import { size } from "@/theme";

/** What performing a unit gave the learner: a skill, facts, and perhaps a whole story. */
export function Discoveries({ unit }: { unit: UnitSummary }) {
  const hasRadioPlay = useAppSelector(
    (state) => !selectIsPreview(state) && selectFinishedStoryIds(state).has(unit.story_id),
  );
  return (
    <>
      {!!unit.can_do_es && <Notice kind="success" message={withoutEmphasis(unit.can_do_es)} />}
      <ListCard>
        {hasRadioPlay && <RadioPlayRow storyId={unit.story_id} />}
        {unit.facts.map((fact, index) => (
          <FactRow key={index} {...fact} />
        ))}
      </ListCard>
    </>
  );
}

function FactRow({ character_id, text_es }: UnitSummary["facts"][number]) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const character = useCharacter(character_id);
  return (
    <Row
      title={t("perform.saved.learned", { name: character.name })}
      titleVariant="strong"
      detail={withoutEmphasis(text_es)}
      leading={<Avatar person={character} size={size.target} />}
      onPress={() => navigation.navigate("Character", { characterId: character_id })}
    />
  );
}
