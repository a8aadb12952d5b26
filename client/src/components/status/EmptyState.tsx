import { View } from "react-native";
import { Button } from "../buttons/Button";
import { Icon, type IconName } from "../icons/Icon";
import { AppText } from "../text/AppText";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  /** What to do next. */
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, text, action }: EmptyStateProps) {
  return (
    <View className="items-center gap-3 py-10">
      <View className="h-20 w-20 items-center justify-center rounded-full bg-card">
        <Icon name={icon} size={40} colour="ink-muted" />
      </View>
      <AppText variant="label" className="text-center">
        {title}
      </AppText>
      {text ? (
        <AppText tone="muted" className="max-w-sm text-center">
          {text}
        </AppText>
      ) : null}
      {action && <Button {...action} className="mt-1" />}
    </View>
  );
}
