import { useTranslation } from "react-i18next";

import { Scene } from "@/components/art/Scene";
import { ListCard } from "@/components/ui";
import type { Draft } from "@/data/unit";

import { useCast } from "../cast/useCast";
import { ChoiceField, SwitchField } from "../form/ChoiceField";
import { Field, NumberField } from "../form/Field";
import { EdgeToEdge, FormCard } from "../form/layout";
import { useOptions } from "../form/useOptions";
import { EditorScreen } from "../frame/EditorScreen";
import { WithDraft } from "../frame/WithMaterial";
import type { EditorScreenProps } from "../routes";

import { useDraftForm } from "./useDraftForm";

const TEXTS = ["premise_es", "recap_es", "teaser_es", "can_do_es"] as const;

export function DetailsScreen({ route }: EditorScreenProps<"EditorDetails">) {
  return <WithDraft {...route.params}>{(draft) => <DetailsForm draft={draft} />}</WithDraft>;
}

function DetailsForm({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const control = useDraftForm(draft);
  const options = useOptions();
  const cast = useCast(draft);
  return (
    <EditorScreen address={{ kind: "drafts", id: draft.id }} title={t("editor.details.title")}>
      <FormCard title={t("editor.details.place")}>
        <ChoiceField control={control} name="story_id" options={options.story_id} />
        <NumberField control={control} name="order" hint={t("editor.hint.order")} />
        <ChoiceField control={control} name="coach" options={options.coach} />
      </FormCard>
      <ListCard>
        <SwitchField control={control} name="is_free" detail={t("editor.hint.is_free")} />
      </ListCard>
      <FormCard title={t("editor.details.scene")}>
        <ChoiceField control={control} name="setting" options={options.setting} />
        <EdgeToEdge>
          <Scene scene={draft.scene} people={cast} />
        </EdgeToEdge>
        <ChoiceField control={control} name="scene" options={options.scene} />
      </FormCard>
      <FormCard title={t("editor.details.texts")}>
        {TEXTS.map((name) => (
          <Field
            key={name}
            control={control}
            name={name}
            hint={t(`editor.hint.${name}`)}
            multiline
          />
        ))}
      </FormCard>
    </EditorScreen>
  );
}
