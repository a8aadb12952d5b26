import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { memo } from "react";
import type { ColourName } from "../../theme/palette";
import { useColours } from "../../theme/useColours";

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Always decoration: the control or text beside it carries the name. */
export const Icon = memo(function Icon({ name, size = 24, colour = "ink" }: Props) {
  return <MaterialIcons aria-hidden name={name} size={size} color={useColours()[colour]} />;
});
