import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmSheet, SwitchRow } from "@/components/ui";
import type { Draft } from "@/data/unit";
import { selectStanding } from "@/state/editor/selectors";
import { useAppSelector } from "@/state/hooks";

import { useCanEdit } from "../form/CanEdit";
import { ChoiceField } from "../form/ChoiceField";
import { ENGLISH_INPUT, Field } from "../form/Field";
import { EdgeToEdge, FormCard } from "../form/layout";
import { useOptions } from "../form/useOptions";

import { useDraftForm } from "./useDraftForm";
import type { Release } from "./useRelease";

type Props = { draft: Draft; release: Release };

export function UnitCard({ draft, release }: Props) {
  const control = useDraftForm(draft);
  return (
    <FormCard>
      <Field control={control} name="title_en" {...ENGLISH_INPUT} />
      <Field control={control} name="title_es" />
      <ChoiceField control={control} name="level" options={useOptions().level} />
      <PublishSwitch draft={draft} release={release} />
    </FormCard>
  );
}

function PublishSwitch({ draft, release }: Props) {
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  const standing = useAppSelector((state) => selectStanding(state, draft.id));
  const [isAsking, setAsking] = useState(false);
  const publish = () => release.run("publish");

  function withdraw() {
    setAsking(false);
    void release.run("unpublish");
  }

  return (
    <>
      <EdgeToEdge>
        <SwitchRow
          title={t("editor.standing.published")}
          detail={t(`editor.publish.${standing}`)}
          value={standing !== "draft"}
          disabled={!canEdit || release.isBusy}
          onChange={(isOn) => (isOn ? publish() : setAsking(true))}
        />
      </EdgeToEdge>
      {canEdit && standing === "changed" && (
        <Button
          icon="arrow-up"
          label={t("editor.publish.changes")}
          disabled={release.isBusy}
          onPress={publish}
        />
      )}
      {isAsking && (
        <ConfirmSheet
          title={t("editor.publish.withdrawQuestion")}
          message={t("editor.publish.withdrawWarning")}
          confirmLabel={t("editor.publish.withdraw")}
          onConfirm={withdraw}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
