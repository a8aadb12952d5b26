import { View } from "react-native";
import { AppText } from "../../components/text/AppText";

export function Initials({ name }: { name: string }) {
  const letters = name.split(/\s+/).map(([first = ""]) => first);
  return (
    <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-page">
      <AppText variant="title" maxFontSizeMultiplier={1}>
        {[letters.shift(), letters.pop()].join("").toUpperCase()}
      </AppText>
    </View>
  );
}
