import type { ReactNode } from "react";
import { View } from "react-native";
import { useWide } from "../../hooks/useWide";

/** The work at hand and what goes with it: side by side on a monitor, stacked on a phone. */
export function Columns({ main, side }: { main: ReactNode; side: ReactNode }) {
  const wide = useWide();
  return (
    <View className={wide ? "flex-row items-start gap-8" : "gap-4"}>
      <View className={`gap-4 ${wide ? "flex-[3]" : ""}`}>{main}</View>
      <View className={`gap-4 ${wide ? "flex-[2]" : ""}`}>{side}</View>
    </View>
  );
}
