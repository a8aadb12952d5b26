import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";
import type { ThemeChoice } from "../store/preferences";

/** Makes what the system draws (keyboard, pickers, the window behind the app) match the theme. */
export function applyAppearance(choice: ThemeChoice, pageColour: string): void {
  Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
  void setBackgroundColorAsync(pageColour);
}
