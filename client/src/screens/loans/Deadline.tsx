import { View } from "react-native";
import { AppText } from "../../components/text/AppText";
import { useFormat } from "../../hooks/useFormat";

/** The one date on a screen that the patron must remember. */
export function Deadline({ label, at }: { label: string; at: string }) {
  return (
    <View accessible>
      <AppText variant="small" tone="muted">
        {label}
      </AppText>
      <AppText variant="subheading">{useFormat().dateTime(at)}</AppText>
    </View>
  );
}
