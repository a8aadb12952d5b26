import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Toggle } from "../components/buttons/Toggle";
import { Icon, type IconName } from "../components/icons/Icon";
import { AppText } from "../components/text/AppText";
import type { TabParams } from "./navigation";

const ICONS: Record<keyof TabParams, IconName> = {
  Home: "home",
  Search: "search",
  MyLoans: "auto-stories",
  More: "apps",
  Staff: "badge",
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View className="border-t border-card bg-page" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-2xl flex-row self-center">
        {state.routes.map(({ key, name }, index) => {
          const { title, tabBarBadge } = descriptors[key]?.options ?? {};
          const on = index === state.index;
          const open = () => {
            navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
            if (!on) navigation.navigate(name);
          };
          return (
            <Toggle
              key={key}
              role="tab"
              on={on}
              aria-label={title}
              accessibilityHint={
                tabBarBadge ? t("notices.unread", { count: Number(tabBarBadge) }) : undefined
              }
              onPress={open}
              className="min-h-14 flex-1 items-center gap-0.5 pb-1.5 pt-2 active:opacity-60"
            >
              <View className={`rounded-full px-4 py-0.5 ${on ? "bg-accent" : ""}`}>
                <Icon
                  name={ICONS[name as keyof TabParams]}
                  colour={on ? "on-accent" : "ink-muted"}
                />
                {tabBarBadge ? (
                  <View className="absolute -top-1 right-1 h-3.5 w-3.5 rounded-full border-2 border-page bg-accent" />
                ) : null}
              </View>
              <AppText variant="caption" bold={on} tone={on ? "ink" : "muted"} numberOfLines={1}>
                {title}
              </AppText>
            </Toggle>
          );
        })}
      </View>
    </View>
  );
}
