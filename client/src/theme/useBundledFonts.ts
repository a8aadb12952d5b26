import regular from "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf";
import strong from "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf";
import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { useFonts } from "expo-font";
import { FONTS } from "./type";

const FILES = { [FONTS.regular]: regular, [FONTS.strong]: strong, ...MaterialIcons.font };

/** True once the fonts have loaded, or have failed and the system's must do. */
export function useBundledFonts(): boolean {
  const [loaded, error] = useFonts(FILES);
  return loaded || error !== null;
}
