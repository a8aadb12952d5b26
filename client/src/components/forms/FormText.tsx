import type { FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "../fields/TextField";
import { useBoundField, type Binding } from "./useBoundField";

export function FormText<Typed extends FieldValues, Checked>({
  form,
  name,
  invalidText,
  ...input
}: Binding<Typed, Checked> & TextFieldProps) {
  const { field, error } = useBoundField({ form, name, invalidText });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ""}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error}
      {...input}
    />
  );
}
