import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../icons/Icon";
import { AppText } from "../text/AppText";

export interface FieldTexts {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldTexts & { children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <AppText variant="small" bold>
        {label}
      </AppText>
      {children}
      {error ? (
        <View role="alert" aria-live="polite" className="flex-row items-center gap-1">
          <Icon name="error" size={18} colour="accent" />
          <AppText variant="small" bold tone="accent" className="flex-1">
            {error}
          </AppText>
        </View>
      ) : hint ? (
        <AppText variant="small" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
