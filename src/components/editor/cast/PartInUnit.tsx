import { useTranslation } from "react-i18next";

import type { OwnedCharacter } from "@/data/catalog";
import type { Draft } from "@/data/unit";
import { factsAbout, relationsOf, withFacts, withRelations } from "@/rules/editing/cast";
import { removeFromCast, selectEndsWithUnit } from "@/state/editor/deleting";
import { editDraft } from "@/state/editor/edits";
import { useAppDispatch, useAppSelector } from "@/state/hooks";

import { DeleteRow } from "../form/DeleteRow";
import { Field, ListField } from "../form/Field";
import { FormCard } from "../form/layout";
import { useLiveForm } from "../form/useLiveForm";
import { useEditorNavigation } from "../routes";

import { useCast } from "./useCast";

/** What one unit reveals of a character. It is the unit's, whoever owns the character. */
export function PartInUnit({ draft, character }: { draft: Draft; character: OwnedCharacter }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useEditorNavigation();
  const { id } = character;
  const name = character.name || t("editor.cast.unnamed");
  const others = useCast(draft).filter((other) => other.id !== id);
  const isLastPart = useAppSelector((state) => selectEndsWithUnit(state, draft.id, id));

  const values = { facts: factsAbout(draft, id), relations: relationsOf(draft, id) };
  const control = useLiveForm(values, ({ facts, relations }) => {
    if (facts) dispatch(editDraft(draft.id, (now) => withFacts(now, id, facts)));
    if (relations) dispatch(editDraft(draft.id, (now) => withRelations(now, id, relations)));
  });

  async function remove() {
    await dispatch(removeFromCast(draft.id, id));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <FormCard title={t("editor.cast.here")}>
        <ListField control={control} name="facts" hint={t("editor.hint.facts")} />
        {others.map((other) => (
          <Field
            key={other.id}
            control={control}
            name={`relations.${other.id}`}
            label={t("editor.cast.relation", { other: other.name, name })}
          />
        ))}
      </FormCard>
      <DeleteRow
        label={t(isLastPart ? "editor.cast.delete" : "editor.cast.remove")}
        question={t(`editor.cast.${isLastPart ? "delete" : "remove"}Question`, { name })}
        warning={t("editor.cast.removeWarning")}
        onDelete={remove}
      />
    </>
  );
}
