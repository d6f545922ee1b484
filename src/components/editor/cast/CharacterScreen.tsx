import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui";
import type { OwnedCharacter } from "@/data/catalog";
import { MOODS } from "@/data/line";
import type { Slot } from "@/data/material";
import type { Draft } from "@/data/unit";
import { edit } from "@/state/editor/edits";
import { selectCopy, selectIsMine } from "@/state/editor/selectors";
import { useAppDispatch, useAppSelector } from "@/state/hooks";

import { CanEdit, useCanEdit } from "../form/CanEdit";
import { Field } from "../form/Field";
import { FormCard } from "../form/layout";
import { Section } from "../form/Section";
import { useLiveForm } from "../form/useLiveForm";
import { Conflicts } from "../frame/Conflicts";
import { EditorScreen } from "../frame/EditorScreen";
import { WithDraft } from "../frame/WithMaterial";
import { MediaField } from "../media/MediaField";
import type { EditorScreenProps } from "../routes";

import { PartInUnit } from "./PartInUnit";

type Props = { draft: Draft; character: OwnedCharacter };

export function CharacterScreen({ route }: EditorScreenProps<"EditorCharacter">) {
  const { unitId, characterId: id } = route.params;
  const copy = useAppSelector((state) => selectCopy(state, { kind: "characters", id }));
  return (
    <WithDraft unitId={unitId}>
      {(draft) => copy && <CharacterForm draft={draft} character={copy.current} />}
    </WithDraft>
  );
}

function CharacterForm({ draft, character }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const address = { kind: "characters", id: character.id } as const;
  const unit = { kind: "drafts", id: draft.id } as const;
  const isMyUnit = useAppSelector((state) => selectIsMine(state, unit));
  const control = useLiveForm(character, (typed) =>
    dispatch(edit(address, (now) => ({ ...now, ...typed }))),
  );
  return (
    <EditorScreen address={address} title={character.name || t("editor.cast.create")}>
      <Conflicts address={unit} />
      <FormCard title={t("editor.cast.everywhere")}>
        <Field control={control} name="name" autoCapitalize="words" />
        <Field control={control} name="role_es" hint={t("editor.hint.role_es")} />
        <Field control={control} name="voice_label" hint={t("editor.hint.voice_label")} />
      </FormCard>
      <CharacterFiles draft={draft} character={character} isMyUnit={isMyUnit} />
      <CanEdit value={isMyUnit}>
        <PartInUnit draft={draft} character={character} />
      </CanEdit>
    </EditorScreen>
  );
}

/** The unit's draft lists these files, so adding one takes owning both. */
function CharacterFiles({ draft, character, isMyUnit }: Props & { isMyUnit: boolean }) {
  const { t } = useTranslation();
  const canEdit = useCanEdit() && isMyUnit;
  const target = (use: Slot["use"], part?: string) => ({
    unitId: draft.id,
    slot: { use, holder_id: character.id, part },
  });
  const count = Object.keys(character.mood_photo_urls).length;
  return (
    <CanEdit value={canEdit}>
      <FormCard>
        <MediaField
          label={t("editor.field.photo_url")}
          mediaKey={character.photo_url}
          target={target("photo")}
        />
        <MediaField
          label={t("editor.field.voice_sample_url")}
          mediaKey={character.voice_sample_url}
          target={target("voice_sample")}
        />
      </FormCard>
      <ListCard>
        <Section
          icon="face-smile"
          title={t("editor.cast.portraits")}
          summary={t("editor.cast.portraitsSummary", { done: count, total: MOODS.length })}
        >
          {MOODS.map((mood) => (
            <MediaField
              key={mood}
              label={t(`editor.mood.${mood}`)}
              mediaKey={character.mood_photo_urls[mood] ?? null}
              target={target("mood_photo", mood)}
            />
          ))}
        </Section>
      </ListCard>
    </CanEdit>
  );
}
