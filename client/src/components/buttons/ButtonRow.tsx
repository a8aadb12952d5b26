import { Children, isValidElement, type PropsWithChildren } from "react";
import { View } from "react-native";

/** Buttons that share a line, and wrap when their labels need the room. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} className="min-w-[40%] max-w-full grow">
            {child}
          </View>
        ))}
    </View>
  );
}
