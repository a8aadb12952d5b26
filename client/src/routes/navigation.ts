import {
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from "@react-navigation/native";
import type { StackNavigationProp } from "@react-navigation/stack";
import type { TopicParams } from "./screens";

export type TabParams = {
  Home: undefined;
  Search: { q?: string } | undefined;
  MyLoans: { tab?: "loans" | "reservations" | "history" } | undefined;
  More: undefined;
  Staff: undefined;
};

export type RootParams = TopicParams & {
  SignIn: undefined;
  CompleteProfile: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

type AppNavigation = StackNavigationProp<RootParams>;

/** `navigate("Item", { id })` from anywhere; `popTo("Tabs", { screen: "Search" })` for a tab. */
export const useAppNavigation = (): AppNavigation => useNavigation<AppNavigation>();

type AllParams = RootParams & TabParams;

export const useParams = <Name extends keyof AllParams>(): AllParams[Name] =>
  useRoute<RouteProp<AllParams, Name>>().params as AllParams[Name];
