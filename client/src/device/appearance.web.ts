import type { ThemeChoice } from "../store/preferences";

export function applyAppearance(choice: ThemeChoice, pageColour: string): void {
  const { style } = document.documentElement;
  style.colorScheme = choice === "system" ? "light dark" : choice;
  style.backgroundColor = pageColour;
}
