import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, IconButton } from "@/components/ui";
import type { Draft } from "@/data/unit";
import { editLine } from "@/state/editor/edits";
import { timeWordsSoon } from "@/state/editor/timing";
import { useAppDispatch } from "@/state/hooks";
import { space } from "@/theme";

import { CastPicker } from "../cast/CastPicker";
import { useCast } from "../cast/useCast";
import { useCanEdit } from "../form/CanEdit";
import { ChoiceField } from "../form/ChoiceField";
import { ENGLISH_INPUT, SentenceField } from "../form/Field";
import { FormCard } from "../form/layout";

import type { LineForm } from "./useLineForm";

type Props = { draft: Draft; form: LineForm };

/** Who says what: with the coach's audio, all that a line must have. */
export function ScriptCard({ draft, form }: Props) {
  const dispatch = useAppDispatch();
  return (
    <FormCard>
      <Speaker draft={draft} form={form} />
      <SentenceField
        control={form.control}
        name="text_en"
        onFocus={form.rememberWords}
        onBlur={() => dispatch(timeWordsSoon(draft.id))}
        {...ENGLISH_INPUT}
      />
      <SentenceField control={form.control} name="text_es" />
    </FormCard>
  );
}

function Speaker({ draft, form: { line, control } }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canEdit = useCanEdit();
  const [isPicking, setPicking] = useState(false);
  const options = useCast(draft).map(({ id, name }) => ({
    value: id,
    label: name || t("editor.cast.unnamed"),
  }));
  const add = { tone: "soft", icon: "user-plus", onPress: () => setPicking(true) } as const;
  const assign = (character_id: string) =>
    dispatch(editLine(line, (now) => ({ ...now, character_id })));
  return (
    <>
      {options.length > 0 ? (
        <View style={styles.speaker}>
          <View style={styles.choices}>
            <ChoiceField control={control} name="character_id" options={options} />
          </View>
          {canEdit && <IconButton label={t("editor.cast.add")} {...add} />}
        </View>
      ) : (
        canEdit && <Button label={t("editor.line.chooseSpeaker")} {...add} />
      )}
      {isPicking && <CastPicker draft={draft} onPick={assign} onClose={() => setPicking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  speaker: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
  choices: { flex: 1 },
});
