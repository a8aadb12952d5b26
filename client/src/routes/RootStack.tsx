import type { User } from "@library-patron/contract";
import { createStackNavigator, type StackNavigationOptions } from "@react-navigation/stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ColumnWidth } from "../components/frames/column";
import { ScreenHeader } from "../components/frames/ScreenHeader";
import { ScreenShell } from "../components/frames/ScreenShell";
import { useEscapeToLeave } from "../hooks/useEscapeToLeave";
import { CompleteProfileScreen } from "../screens/account/CompleteProfileScreen";
import { SignInScreen } from "../screens/signIn/SignInScreen";
import type { RootParams } from "./navigation";
import { SCREENS } from "./screens";
import { Tabs } from "./Tabs";

const Stack = createStackNavigator<RootParams>();

const headerless = ({ children }: { children: ReactNode }) => (
  <ScreenShell edges={["top", "bottom"]}>{children}</ScreenShell>
);

function OverTabs({ children }: { children: ReactNode }) {
  useEscapeToLeave();
  return <ScreenShell edges={["bottom"]}>{children}</ScreenShell>;
}

const underHeader = ({ children }: { children: ReactNode }) => <OverTabs>{children}</OverTabs>;

const withHeader = (title: string, width?: ColumnWidth): StackNavigationOptions => ({
  title,
  headerShown: true,
  header: ({ options, navigation }) => (
    <ScreenHeader
      title={options.title ?? title}
      width={width}
      onBack={navigation.goBack}
      right={options.headerRight?.({})}
    />
  ),
});

export function RootStack({ user }: { user?: User }) {
  const { t } = useTranslation();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, headerMode: "screen", cardStyle: { flex: 1 } }}
    >
      {!user ? (
        <Stack.Screen name="SignIn" component={SignInScreen} layout={headerless} />
      ) : user.name === "" ? (
        <Stack.Screen
          name="CompleteProfile"
          component={CompleteProfileScreen}
          layout={headerless}
        />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          {SCREENS.filter(
            ({ staff, staffRow }) => !(staff || staffRow) || user.role === "staff",
          ).map(({ name, component, title, width }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              layout={underHeader}
              options={withHeader(t(title), width)}
            />
          ))}
        </>
      )}
    </Stack.Navigator>
  );
}
