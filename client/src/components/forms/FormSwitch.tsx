import type { FieldValues } from "react-hook-form";
import { SwitchRow } from "../fields/SwitchRow";
import { useBoundField, type Binding } from "./useBoundField";

export function FormSwitch<Typed extends FieldValues, Checked>({
  form,
  name,
  ...row
}: Binding<Typed, Checked> & { label: string; detail?: string }) {
  const { field } = useBoundField({ form, name });
  return <SwitchRow value={Boolean(field.value)} onChange={field.onChange} {...row} />;
}
