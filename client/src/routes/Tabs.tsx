import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { ScreenHeader } from "../components/frames/ScreenHeader";
import { ScreenShell } from "../components/frames/ScreenShell";
import { useHome } from "../hooks/useHome";
import { StaffScreen } from "../screens/desk/StaffScreen";
import { HomeScreen } from "../screens/home/HomeScreen";
import { MyLoansScreen } from "../screens/loans/MyLoansScreen";
import { MoreScreen } from "../screens/more/MoreScreen";
import { SearchScreen } from "../screens/search/SearchScreen";
import type { TabParams } from "./navigation";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  const { t } = useTranslation();
  const { user, unreadNotices } = useHome();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <ScreenShell edges={[]}>{children}</ScreenShell>}
      screenOptions={({ route }) => ({
        title: t(`common.tabs.${route.name}`),
        header: ({ options, navigation }) => (
          <ScreenHeader
            title={options.title ?? ""}
            width={route.name === "Staff" ? "wide" : "normal"}
            right={navigation.isFocused() && options.headerRight?.({ canGoBack: false })}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="MyLoans" component={MyLoansScreen} />
      <Tab.Screen name="More" component={MoreScreen} options={{ tabBarBadge: unreadNotices }} />
      {user.role === "staff" && <Tab.Screen name="Staff" component={StaffScreen} />}
    </Tab.Navigator>
  );
}
