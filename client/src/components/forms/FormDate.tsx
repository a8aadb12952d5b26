import type { FieldValues } from "react-hook-form";
import { DateField, type DateFieldProps } from "../fields/DateField";
import { useBoundField, type Binding } from "./useBoundField";

export function FormDate<Typed extends FieldValues, Checked>({
  form,
  name,
  invalidText,
  ...picker
}: Binding<Typed, Checked> & Omit<DateFieldProps, "value" | "onChange">) {
  const { field, error } = useBoundField({ form, name, invalidText });
  return (
    <DateField value={field.value ?? ""} onChange={field.onChange} error={error} {...picker} />
  );
}
