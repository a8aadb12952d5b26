import { View } from "react-native";
import { AppText } from "../text/AppText";

/** A count that asks for attention; nothing at zero. */
export function Badge({ count, className = "" }: { count: number; className?: string }) {
  if (count <= 0) return null;
  return (
    <View className={`min-w-[22px] items-center rounded-full bg-accent px-1.5 py-px ${className}`}>
      <AppText variant="small" bold tone="on-accent" maxFontSizeMultiplier={1.2}>
        {count > 99 ? "99+" : count}
      </AppText>
    </View>
  );
}
