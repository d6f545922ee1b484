import { field } from "@/i18n/strings/editorFields";

/** A stored field that has a label of its own. */
export type FieldName = keyof typeof field;

export const isFieldName = (name: string): name is FieldName => name in field;
