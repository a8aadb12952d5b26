import { View } from "react-native";
import { AppText } from "./AppText";

/** A labelled value on a detail screen. It draws nothing when there is no value. */
export function Fact({
  label,
  value,
}: {
  label: string;
  value: string | number | null | undefined;
}) {
  if (value === null || value === undefined || value === "") return null;
  return (
    <View accessible>
      <AppText variant="small" tone="muted">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}
