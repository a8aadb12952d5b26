import { RowGroup } from "../cards/RowGroup";
import { Icon } from "../icons/Icon";
import { ChoiceFrame } from "./ChoiceFrame";
import type { FieldTexts } from "./FieldFrame";
import type { ChoiceProps } from "./option";
import { ToggleRow } from "./ToggleRow";

export function RadioGroup<Value>({
  options,
  value,
  onChange,
  disabled,
  ...texts
}: ChoiceProps<Value> & FieldTexts) {
  return (
    <ChoiceFrame {...texts}>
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
    </ChoiceFrame>
  );
}
