import type { DatePickerProps } from "./datePickerProps";

export function DatePicker({ mode, label, value, onChange, min, className }: DatePickerProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={min}
      onChange={(event) => onChange(event.target.value)}
      className={`${className} w-full min-w-0 border-solid font-regular text-base text-ink outline-none focus:border-accent`}
    />
  );
}
