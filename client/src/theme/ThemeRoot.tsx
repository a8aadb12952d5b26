import { StatusBar } from "expo-status-bar";
import { useLayoutEffect, type PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { applyAppearance } from "../device/appearance";
import { useAppSelector } from "../store/hooks";
import { ColourScope } from "./ColourScope";
import { PALETTES } from "./palette";
import { SchemeContext } from "./useColours";

export function ThemeRoot({ children }: PropsWithChildren) {
  const choice = useAppSelector((state) => state.preferences.theme);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = choice === "system" ? system : choice;

  useLayoutEffect(() => applyAppearance(choice, PALETTES[scheme].page), [choice, scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ColourScope role="main" className="flex-1 bg-page">
        {children}
      </ColourScope>
    </SchemeContext>
  );
}
