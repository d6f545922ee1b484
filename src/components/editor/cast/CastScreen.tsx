import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Chevron, Chip, IconBadge, ListCard, Message, Notice } from "@/components/ui";
import type { Draft } from "@/data/unit";
import { castIdsOf, withoutCastMember } from "@/rules/editing/cast";
import { editDraft } from "@/state/editor/edits";
import { selectIsMine } from "@/state/editor/selectors";
import { useAppDispatch, useAppSelector } from "@/state/hooks";

import { EditorScreen } from "../frame/EditorScreen";
import { WithDraft } from "../frame/WithMaterial";
import { useEditorNavigation, type EditorScreenProps } from "../routes";

import { CastPicker } from "./CastPicker";
import { CharacterRow } from "./CharacterRow";
import { useCast } from "./useCast";

export function CastScreen({ route }: EditorScreenProps<"EditorCast">) {
  return <WithDraft {...route.params}>{(draft) => <CastList draft={draft} />}</WithDraft>;
}

function CastList({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useEditorNavigation();
  const address = { kind: "drafts", id: draft.id } as const;
  const isMine = useAppSelector((state) => selectIsMine(state, address));
  const cast = useCast(draft);
  const [isPicking, setPicking] = useState(false);

  const deletedIds = castIdsOf(draft).filter((id) => !cast.some((each) => each.id === id));
  const forgetDeleted = () =>
    dispatch(editDraft(draft.id, (now) => deletedIds.reduce(withoutCastMember, now)));
  const open = (characterId: string) =>
    navigation.navigate("EditorCharacter", { unitId: draft.id, characterId });
  const add = <Button icon="plus" label={t("editor.cast.add")} onPress={() => setPicking(true)} />;

  return (
    <EditorScreen address={address} title={t("editor.cast.title")} footer={isMine && add}>
      {isMine && deletedIds.length > 0 && (
        <Notice kind="error" message={t("editor.problem.unknown_mention")}>
          <Chip tone="card" label={t("editor.cast.remove")} onPress={forgetDeleted} />
        </Notice>
      )}
      {cast.length === 0 ? (
        <Message
          picture={<IconBadge icon="user-group" size={96} />}
          title={t("editor.cast.none")}
          message={t("editor.cast.noneHint")}
        />
      ) : (
        <ListCard>
          {cast.map((character) => (
            <CharacterRow
              key={character.id}
              character={character}
              trailing={<Chevron />}
              onPress={() => open(character.id)}
            />
          ))}
        </ListCard>
      )}
      {isPicking && <CastPicker draft={draft} onClose={() => setPicking(false)} />}
    </EditorScreen>
  );
}
