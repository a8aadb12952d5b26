import type { ReactNode } from "react";
import { View } from "react-native";
import { Toggle } from "../buttons/Toggle";
import { AppText } from "../text/AppText";

export interface ToggleRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

interface Props extends ToggleRowProps {
  role: "checkbox" | "radio" | "switch";
  before?: ReactNode;
  after?: ReactNode;
}

/** The row that switches, check boxes and radio buttons share. All of it can be tapped. */
export function ToggleRow({
  role,
  label,
  detail,
  value,
  onChange,
  disabled,
  before,
  after,
}: Props) {
  return (
    <Toggle
      role={role}
      on={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`min-h-14 flex-row items-center gap-3 px-4 py-2 active:bg-ink/10 ${disabled ? "opacity-50" : "opacity-100"}`}
    >
      {before}
      <View className="flex-1">
        <AppText bold={role !== "radio" || value}>{label}</AppText>
        {detail ? (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {after}
    </Toggle>
  );
}
