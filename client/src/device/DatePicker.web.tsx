import type { DatePickerProps } from "./datePickerProps";
import { scaledType } from "./textScale";

export function DatePicker({ mode, label, value, onChange, min, className }: DatePickerProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={min}
      onChange={(event) => onChange(event.target.value)}
      style={{ fontSize: scaledType("body", 1.5)?.fontSize }}
      className={`${className} w-full min-w-0 border-solid font-regular text-body text-ink outline-none focus:border-accent`}
    />
  );
}
