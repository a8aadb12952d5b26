import { vars } from "nativewind";
import { useMemo } from "react";
import { View, type ViewProps } from "react-native";
import { COLOUR_NAMES, channelsOf } from "./palette";
import { useColours } from "./useColours";

/** Gives the colour classes their values. A modal needs its own: the web draws it outside the root. */
export function ColourScope(props: Omit<ViewProps, "style">) {
  const colours = useColours();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          COLOUR_NAMES.map((name) => [`--${name}`, channelsOf(colours[name]).join(" ")]),
        ),
      ),
    [colours],
  );
  return <View style={variables} {...props} />;
}
