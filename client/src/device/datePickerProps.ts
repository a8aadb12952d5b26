export interface DatePickerProps {
  mode: "date" | "time";
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, or empty. */
  value: string;
  onChange: (value: string) => void;
  /** The earliest date on offer, as `YYYY-MM-DD`. */
  min?: string;
  className: string;
}
