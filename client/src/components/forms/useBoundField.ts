import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

export interface Binding<Typed extends FieldValues, Checked> {
  form: { control: Control<Typed, unknown, Checked> };
  name: FieldPath<Typed>;
  /** What to say when a `refine` of the schema fails: its own message is English. */
  invalidText?: string;
}

export function useBoundField<Typed extends FieldValues, Checked>({
  form,
  name,
  invalidText,
}: Binding<Typed, Checked>) {
  const { t } = useTranslation();
  const {
    field,
    fieldState: { error },
  } = useController({ control: form.control, name });
  return {
    field,
    error: error?.type === "custom" ? (invalidText ?? t("fields.invalid")) : error?.message,
  };
}
