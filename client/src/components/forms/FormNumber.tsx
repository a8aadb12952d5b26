import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "../fields/TextField";
import { useBoundField, type Binding } from "./useBoundField";

const numberIn = (text: string) => (text.trim() === "" ? null : Number(text.replace(",", ".")));

/** Holds a number, or null when empty. Pass `inputMode` for decimals or a minus sign. */
export function FormNumber<Typed extends FieldValues, Checked>({
  form,
  name,
  invalidText,
  ...input
}: Binding<Typed, Checked> & TextFieldProps) {
  const { field, error } = useBoundField({ form, name, invalidText });
  // What was typed stays while it means the form's value, so that "1." can become "1.5".
  const [typed, setTyped] = useState("");
  const value = Object.is(numberIn(typed), field.value) ? typed : String(field.value ?? "");
  const change = (text: string) => {
    setTyped(text);
    field.onChange(numberIn(text));
  };
  return (
    <TextField
      ref={field.ref}
      inputMode="numeric"
      value={value}
      onChangeText={change}
      onBlur={field.onBlur}
      error={error}
      {...input}
    />
  );
}
