import { useState, type ComponentProps } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { TextField } from "@/components/ui";
import { isSameData } from "@/rules/merge";
import { useColors } from "@/theme";

import { useCanEdit } from "./CanEdit";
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

export function Field<Values extends FieldValues>({ control, ...input }: Props<Values>) {
  const { value, onChange } = useController({ control, name: input.name }).field;
  return <Input value={value ?? ""} onChangeText={onChange} {...input} />;
}

type Codec<Value> = { parse: (text: string) => Value; format: (value: Value) => string };

/** Goes on showing what was typed, such as a new empty row, while it means the stored value. */
function ParsedField<Values extends FieldValues, Value>(props: Props<Values> & Codec<Value>) {
  const { control, parse, format, ...input } = props;
  const { value, onChange } = useController({ control, name: input.name }).field;
  const [typed, setTyped] = useState<string>();

  function type(text: string) {
    setTyped(text);
    onChange(parse(text));
  }

  const shown = typed !== undefined && isSameData(parse(typed), value) ? typed : format(value);
  return <Input value={shown} onChangeText={type} {...input} />;
}

const ROWS: Codec<string[]> = {
  parse: (text) => text.split("\n").flatMap((row) => row.trim() || []),
  format: (rows) => rows.join("\n"),
};

const WHOLE_NUMBER: Codec<number> = {
  parse: (text) => Number(/\d+/.exec(text) ?? 1),
  format: String,
};

/** A list of short texts, one to a row. */
export function ListField<Values extends FieldValues>(props: Props<Values>) {
  return <ParsedField multiline {...ROWS} {...props} />;
}

export function NumberField<Values extends FieldValues>(props: Props<Values>) {
  return <ParsedField inputMode="numeric" maxLength={4} {...WHOLE_NUMBER} {...props} />;
}
