export interface Option<Value> {
  value: Value;
  label: string;
  /** A second, smaller line. */
  detail?: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers, and shows above it where the control has a caption. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}
