import { View } from "react-native";
import { RowGroup } from "../cards/RowGroup";
import { Icon } from "../icons/Icon";
import { FieldFrame, type FieldTexts } from "./FieldFrame";
import type { ChoiceProps } from "./option";
import { ToggleRow } from "./ToggleRow";

export function RadioGroup<Value>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  disabled,
}: ChoiceProps<Value> & FieldTexts) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {options.map((option) => (
            <ToggleRow
              key={String(option.value)}
              role="radio"
              label={option.label}
              detail={option.detail}
              value={option.value === value}
              onChange={() => onChange(option.value)}
              disabled={disabled}
              before={
                <Icon
                  name={option.value === value ? "radio-button-checked" : "radio-button-unchecked"}
                />
              }
            />
          ))}
        </RowGroup>
      </View>
    </FieldFrame>
  );
}
