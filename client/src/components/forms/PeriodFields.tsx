import type { FieldPath } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormDate } from "./FormDate";
import type { TypedPeriod } from "./period";
import type { Binding } from "./useBoundField";

/** The fields of `withPeriod`. */
export function PeriodFields<Typed extends TypedPeriod, Checked>({
  form,
  severalDays,
}: Pick<Binding<Typed, Checked>, "form"> & { severalDays?: boolean }) {
  const { t } = useTranslation();
  const bound = (name: keyof TypedPeriod) => ({
    form,
    name: name as FieldPath<Typed>,
    label: t(`forms.period.${name}`),
  });
  return (
    <>
      <FormDate {...bound("date")} />
      <FormDate {...bound("from")} mode="time" />
      <FormDate {...bound("to")} mode="time" invalidText={t("forms.period.endFirst")} />
      {severalDays && <FormDate {...bound("lastDate")} />}
    </>
  );
}
