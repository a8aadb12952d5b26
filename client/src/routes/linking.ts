import type { LinkingOptions } from "@react-navigation/native";
import { expo } from "../../app.json";
import type { RootParams } from "./navigation";
import { SCREENS } from "./screens";

export const linking: LinkingOptions<RootParams> = {
  prefixes: [`${expo.scheme}://`],
  config: {
    // So that a screen opened by its address has the tabs to go back to.
    initialRouteName: "Tabs",
    screens: {
      SignIn: "sign-in",
      CompleteProfile: "welcome",
      Tabs: {
        screens: { Home: "", Search: "search", MyLoans: "loans", More: "more", Staff: "staff" },
      },
      ...Object.fromEntries(SCREENS.map(({ name, path }) => [name, path])),
    },
  },
};
