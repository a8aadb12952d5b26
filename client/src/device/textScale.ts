import { useWindowDimensions, type TextStyle } from "react-native";
import type { TypeVariant } from "../theme/type";

/** The reader's text size setting, as a factor. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** The style that applies the setting, where the system does not. A phone does. */
export const scaledType: (
  variant: TypeVariant,
  maxScale?: number,
) => Pick<TextStyle, "fontSize" | "lineHeight"> | undefined = () => undefined;
