import { View } from "react-native";
import { AppText } from "./AppText";

interface Props {
  value: string | number;
  label: string;
  unit?: string;
  /** For several figures side by side. */
  compact?: boolean;
}

export function Figure({ value, label, unit, compact }: Props) {
  return (
    <View accessible>
      <AppText variant={compact ? "subheading" : "figure"}>
        {value}
        {unit ? <AppText bold>{` ${unit}`}</AppText> : null}
      </AppText>
      <AppText variant="small" tone="muted">
        {label}
      </AppText>
    </View>
  );
}
