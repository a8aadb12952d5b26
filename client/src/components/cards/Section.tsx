import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../text/AppText";

/** A bold title over whatever belongs to it. */
export function Section({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View className="gap-3">
      {title ? (
        <AppText variant="title" level={2} className="-mb-1 mt-1">
          {title}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}
