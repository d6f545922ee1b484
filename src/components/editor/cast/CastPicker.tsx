import { useTranslation } from "react-i18next";

import { Button, Icon, Sheet, Text } from "@/components/ui";
import type { Draft } from "@/data/unit";
import { castIdsOf, withCastMember } from "@/rules/editing/cast";
import { addCharacter } from "@/state/editor/additions";
import { editDraft } from "@/state/editor/edits";
import { selectCharacters } from "@/state/editor/selectors";
import { useAppDispatch, useAppSelector } from "@/state/hooks";

import { EdgeToEdge } from "../form/layout";
import { useEditorNavigation } from "../routes";

import { CharacterRow } from "./CharacterRow";

type Props = { draft: Draft; onPick?: (characterId: string) => void; onClose: () => void };

/** Adds someone to a unit: a recurring character, or a new one, whose form then opens. */
export function CastPicker({ draft, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useEditorNavigation();
  const castIds = castIdsOf(draft);
  const others = useAppSelector(selectCharacters).filter(({ id }) => !castIds.includes(id));

  function pick(characterId: string) {
    dispatch(editDraft(draft.id, (now) => withCastMember(now, characterId)));
    onPick?.(characterId);
    onClose();
  }

  function create() {
    const characterId = dispatch(addCharacter(draft.story_id));
    pick(characterId);
    navigation.navigate("EditorCharacter", { unitId: draft.id, characterId });
  }

  return (
    <Sheet
      title={t("editor.cast.add")}
      onClose={onClose}
      footer={
        <>
          <Button tone="soft" icon="user-plus" label={t("editor.cast.create")} onPress={create} />
          <Button tone="link" label={t("common.cancel")} onPress={onClose} />
        </>
      }
    >
      {others.length > 0 && <Text color="muted">{t("editor.cast.recurring")}</Text>}
      <EdgeToEdge>
        {others.map((character) => (
          <CharacterRow
            key={character.id}
            character={character}
            trailing={<Icon name="plus" size={16} color="accent" />}
            onPress={() => pick(character.id)}
          />
        ))}
      </EdgeToEdge>
    </Sheet>
  );
}
