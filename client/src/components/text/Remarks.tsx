import { View } from "react-native";
import { AppText } from "./AppText";

/** Short remarks that share a line, or take one each where it is too short. */
export function Remarks({ texts }: { texts: string[] }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      {texts.map((text) => (
        <AppText key={text} variant="small" tone="muted" className="shrink">
          {text}
        </AppText>
      ))}
    </View>
  );
}
