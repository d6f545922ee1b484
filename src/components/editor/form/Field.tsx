import { useState, type ComponentProps } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { TextField } from "@/components/ui";
import { isSameData } from "@/rules/merge";
import { useColors } from "@/theme";

import { useCanEdit } from "./CanEdit";
import { ONE_LINE, PARAGRAPHS, PHONETICS, ROWS, WHOLE_NUMBER, type Codec } from "./codecs";
import { isFieldName } from "./fieldNames";

/** Generous for a lesson, and small enough that a unit stays far within its document's 1 MiB. */
const MAX_LENGTH = { line: 300, paragraph: 1000 };

/** A phone's field grows with its text by itself; a browser's has to be told to. */
const GROWING = Platform.select({ web: { fieldSizing: "content" } as object });

type InputProps = Partial<ComponentProps<typeof TextField>>;

/** A stored field brings its own label. */
export type Bound<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
};

type Props<Values extends FieldValues> = Bound<Values> & InputProps;

/** A Spanish keyboard would "correct" English into Spanish. */
export const ENGLISH_INPUT = { lang: "en", autoCorrect: false } as const;

function Input({ name, label, hint, ...input }: InputProps & { name: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const canEdit = useCanEdit();
  const max = MAX_LENGTH[input.multiline ? "paragraph" : "line"];
  return (
    <TextField
      label={label ?? (isFieldName(name) ? t(`editor.field.${name}`) : name)}
      hint={canEdit ? hint : undefined}
      readOnly={!canEdit}
      maxLength={max}
      {...input}
      style={[
        input.style,
        input.multiline && GROWING,
        !canEdit && { backgroundColor: colors.page, borderColor: colors.track },
      ]}
      error={input.value?.length === max ? t("editor.atLimit", { max }) : input.error}
    />
  );
}

/** Stores what the typing means, and shows it as typed, a last space too, until the field is left. */
function ParsedField<Values extends FieldValues, Value>(props: Props<Values> & Codec<Value>) {
  const { control, parse, format, onBlur, ...input } = props;
  const { value, onChange } = useController({ control, name: input.name }).field;
  const [typed, setTyped] = useState<string>();
  const shown = typed !== undefined && isSameData(parse(typed), value) ? typed : format(value);
  return (
    <Input
      value={shown}
      onChangeText={(text) => {
        setTyped(text);
        onChange(parse(text));
      }}
      onBlur={(event) => {
        setTyped(undefined);
        onBlur?.(event);
      }}
      {...input}
    />
  );
}

export function Field<Values extends FieldValues>(props: Props<Values>) {
  return <ParsedField {...(props.multiline ? PARAGRAPHS : ONE_LINE)} {...props} />;
}

/** It wraps, but holds no line breaks. */
export function SentenceField<Values extends FieldValues>(props: Props<Values>) {
  return <ParsedField multiline style={styles.sentence} {...ONE_LINE} {...props} />;
}

/** A list of short texts, one to a row. */
export function ListField<Values extends FieldValues>(props: Props<Values>) {
  return <ParsedField multiline {...ROWS} {...props} />;
}

export function NumberField<Values extends FieldValues>(props: Props<Values>) {
  return <ParsedField inputMode="numeric" maxLength={4} {...WHOLE_NUMBER} {...props} />;
}

export function PhoneticsField<Values extends FieldValues>(props: Props<Values>) {
  return <ParsedField autoCapitalize="none" autoCorrect={false} {...PHONETICS} {...props} />;
}

const styles = StyleSheet.create({ sentence: { minHeight: 72 } });
