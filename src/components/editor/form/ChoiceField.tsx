import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChoiceGroup, SwitchRow, Text } from "@/components/ui";

import { useCanEdit } from "./CanEdit";
import type { Bound } from "./Field";
import type { FieldName } from "./fieldNames";

type Props<Values extends FieldValues> = Bound<Values> & { name: FieldName };

export function ChoiceField<Values extends FieldValues>({
  options,
  ...bound
}: Props<Values> & { options: { value: unknown; label: string }[] }) {
  const { t } = useTranslation();
  const { value, onChange } = useController(bound).field;
  const name: FieldName = bound.name;
  const label = t(`editor.field.${name}`);
  if (useCanEdit()) return <ChoiceGroup {...{ label, options, value, onChange }} />;
  return (
    <View>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text>{options.find((option) => option.value === value)?.label}</Text>
    </View>
  );
}

export function SwitchField<Values extends FieldValues>({
  detail,
  ...bound
}: Props<Values> & { detail: string }) {
  const { t } = useTranslation();
  const { value, onChange } = useController(bound).field;
  const name: FieldName = bound.name;
  const title = t(`editor.field.${name}`);
  return <SwitchRow {...{ title, detail, value, onChange }} disabled={!useCanEdit()} />;
}
