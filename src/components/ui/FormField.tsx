import { useController, type FieldValues, type UseControllerProps } from "react-hook-form";

import { TextField, type Props as TextFieldProps } from "./TextField";

type Props<Values extends FieldValues> = TextFieldProps &
  Pick<UseControllerProps<Values>, "control" | "name">;

/** A `TextField` bound to a form. The form's resolver words the error. */
export function FormField<Values extends FieldValues>({ control, name, ...rest }: Props<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
