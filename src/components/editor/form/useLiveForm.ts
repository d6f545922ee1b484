import { useEffect, useEffectEvent } from "react";
import { useForm, type FieldValues } from "react-hook-form";

/**
 * A form with no submit. Each edit is handed on at once, and only in the field that it touched,
 * so it cannot undo what an upload or another window has just changed in `values`.
 */
export function useLiveForm<Values extends FieldValues>(
  values: Values,
  onEdit: (edit: Partial<Values>) => void,
) {
  const { control, subscribe } = useForm({ values });
  const handOn = useEffectEvent(onEdit);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values: typed, name, type }) {
          const field = name?.split(".")[0];
          if (type !== "change" || !field) return;
          // The form goes on changing its own objects, and the store freezes those that it gets.
          handOn({ [field]: structuredClone(typed[field]) } as Partial<Values>);
        },
      }),
    [subscribe],
  );

  return control;
}
