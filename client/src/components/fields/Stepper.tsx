import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../buttons/IconButton";
import { AppText } from "../text/AppText";
import { useFieldBox } from "./useFieldBox";

interface Props {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** The value as it is shown, with its unit. */
  text?: string;
  disabled?: boolean;
  /** Puts the label above, to stand in a row with other fields. */
  stacked?: boolean;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  text,
  disabled,
  stacked,
}: Props) {
  const { t } = useTranslation();
  return (
    <View
      role="group"
      aria-label={label}
      className={stacked ? "gap-1.5" : "flex-row flex-wrap items-center justify-between gap-x-3"}
    >
      <AppText bold variant={stacked ? "small" : "body"} className="shrink">
        {label}
      </AppText>
      <View className={`max-w-full flex-row items-center ${useFieldBox(false)}`}>
        <IconButton
          icon="remove"
          label={t("fields.decrease", { label })}
          disabled={disabled || value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <AppText variant="label" aria-live="polite" className="min-w-10 shrink text-center">
          {text ?? value}
        </AppText>
        <IconButton
          icon="add"
          label={t("fields.increase", { label })}
          disabled={disabled || value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}
