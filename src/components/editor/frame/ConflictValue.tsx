import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui";
import { isFields, type Fields } from "@/rules/editing/shape";
import { selectSurroundings } from "@/state/editor/selectors";
import { useAppSelector } from "@/state/hooks";

import type { FieldName } from "../form/fieldNames";
import { useOptions } from "../form/useOptions";
import { FilePreview } from "../media/FilePreview";

const textsIn = (value: unknown): unknown[] =>
  isFields(value) || Array.isArray(value) ? Object.values(value).flatMap(textsIn) : [value];

/** One side of a conflict, as its form would show it. */
export function ConflictValue({ field, fields }: { field: FieldName; fields: Fields }) {
  const { t } = useTranslation();
  const { characters } = useAppSelector(selectSurroundings);
  const options: Partial<Record<FieldName, { value: unknown; label: string }[]>> = {
    ...useOptions(),
    character_id: characters.map(({ id, name }) => ({ value: id, label: name })),
  };
  const [value] = Object.values(fields);
  if (field.endsWith("_url") && typeof value === "string") return <FilePreview mediaKey={value} />;
  const text =
    options[field]?.find((option) => option.value === value)?.label ??
    [...new Set(textsIn(fields))].filter((each) => each !== null && each !== "").join("\n");
  return <Text>{text || t("editor.conflict.empty")}</Text>;
}
