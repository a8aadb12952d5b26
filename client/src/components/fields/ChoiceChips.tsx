import { Toggle } from "../buttons/Toggle";
import { AppText } from "../text/AppText";
import { ChoiceFrame } from "./ChoiceFrame";
import type { FieldTexts } from "./FieldFrame";
import type { ChoiceProps } from "./option";

/** One of several short options, on as few lines as they need. */
export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  disabled,
  ...texts
}: ChoiceProps<Value> & FieldTexts) {
  return (
    <ChoiceFrame
      {...texts}
      className={`flex-row flex-wrap gap-2 ${disabled ? "opacity-50" : "opacity-100"}`}
    >
      {options.map((option) => {
        const on = option.value === value;
        return (
          <Toggle
            key={String(option.value)}
            role="radio"
            on={on}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className={`min-h-12 min-w-12 max-w-full items-center justify-center rounded-xl border-2 px-3 active:opacity-70 ${on ? "border-ink bg-ink" : "border-outline"}`}
          >
            <AppText variant="small" bold tone={on ? "page" : "ink"}>
              {option.label}
            </AppText>
          </Toggle>
        );
      })}
    </ChoiceFrame>
  );
}
