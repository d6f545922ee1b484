import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, IconButton, Sheet, Text } from "@/components/ui";
import type { Word } from "@/data/line";
import { withWord } from "@/rules/editing/lineText";
import { editLine } from "@/state/editor/edits";
import { useAppDispatch } from "@/state/hooks";
import { space } from "@/theme";

import { SwitchField } from "../form/ChoiceField";
import { Field, PhoneticsField } from "../form/Field";
import { EdgeToEdge } from "../form/layout";
import { Section } from "../form/Section";
import { useLiveForm } from "../form/useLiveForm";
import { MediaField } from "../media/MediaField";

import type { LineForm } from "./useLineForm";

export function WordsSection({ form }: { form: LineForm }) {
  const { t } = useTranslation();
  const { words } = form.line;
  const done = words.filter((word) => word.is_name || word.gloss_es.trim() !== "").length;
  const summary =
    words.length > 0
      ? t("editor.words.summary", { done, total: words.length })
      : t("editor.words.none");
  return (
    <Section icon="language" title={t("editor.words.title")} summary={summary}>
      <Text variant="small" color="muted">
        {t("editor.words.hint")}
      </Text>
      {words.map((word) => (
        <WordRow key={word.id} form={form} word={word} />
      ))}
    </Section>
  );
}

function WordRow({ form: { line, targetOf }, word }: { form: LineForm; word: Word }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  const control = useLiveForm(word, (typed) =>
    dispatch(editLine(line, (now) => withWord(now, word.id, typed))),
  );

  return (
    <View style={styles.row}>
      <Text variant="strong" english style={styles.word}>
        {word.text}
      </Text>
      <View style={styles.gloss}>
        <View style={styles.fill}>
          <Field
            control={control}
            name="gloss_es"
            label={t("editor.words.meaningOf", { word: word.text })}
            placeholder={t(word.is_name ? "editor.words.name" : "editor.field.gloss_es")}
            autoCapitalize="none"
            labelHidden
          />
        </View>
        <IconButton
          icon="ellipsis"
          tone="quiet"
          label={t("editor.words.more", { word: word.text })}
          onPress={() => setOpen(true)}
        />
      </View>
      {isOpen && (
        <Sheet
          title={word.text}
          onClose={close}
          footer={<Button label={t("editor.done")} onPress={close} />}
        >
          <PhoneticsField control={control} name="phonetic" />
          <EdgeToEdge>
            <SwitchField control={control} name="is_name" detail={t("editor.hint.is_name")} />
          </EdgeToEdge>
          <MediaField
            label={t("editor.field.audio_url")}
            script={word.text}
            target={targetOf("word", word.id)}
            mediaKey={word.audio_url}
            fallback={t("editor.line.without.part")}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    marginRight: -space.md,
  },
  word: { minWidth: 88, maxWidth: "100%" },
  gloss: { flexGrow: 1, flexBasis: 200, flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
});
