import type { FieldValues } from "react-hook-form";
import { ChoiceChips } from "../fields/ChoiceChips";
import type { Option } from "../fields/option";
import { RadioGroup } from "../fields/RadioGroup";
import { useBoundField, type Binding } from "./useBoundField";

interface Props {
  label: string;
  hint?: string;
  options: readonly Option<unknown>[];
  /** Chips on a line instead of a list of radio buttons. */
  chips?: boolean;
}

export function FormChoice<Typed extends FieldValues, Checked>({
  form,
  name,
  invalidText,
  chips,
  ...group
}: Binding<Typed, Checked> & Props) {
  const { field, error } = useBoundField({ form, name, invalidText });
  const Group = chips ? ChoiceChips : RadioGroup;
  return <Group<unknown> value={field.value} onChange={field.onChange} error={error} {...group} />;
}
