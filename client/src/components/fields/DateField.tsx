import { DatePicker } from "../../device/DatePicker";
import type { DatePickerProps } from "../../device/datePickerProps";
import { FieldFrame, type FieldTexts } from "./FieldFrame";
import { useFieldBox } from "./useFieldBox";

export type DateFieldProps = FieldTexts &
  Pick<DatePickerProps, "value" | "onChange" | "min"> &
  Partial<Pick<DatePickerProps, "mode">>;

/** A date as `YYYY-MM-DD`, or with `mode="time"` a time as `HH:mm`, from the system's picker. */
export function DateField({ label, hint, error, mode = "date", ...picker }: DateFieldProps) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <DatePicker
        mode={mode}
        label={label}
        className={`min-h-[52px] px-3 ${useFieldBox(false)}`}
        {...picker}
      />
    </FieldFrame>
  );
}
