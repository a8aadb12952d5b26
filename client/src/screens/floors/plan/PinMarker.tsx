import type { Pin } from "@library-patron/contract";
import { memo } from "react";
import { Text, View } from "react-native";
import { Icon } from "../../../components/icons/Icon";
import { PALETTES } from "../../../theme/palette";
import { iconOf, PIN_COLOURS } from "../pinLooks";
import type { Size } from "./viewport";

interface Props {
  pin: Pin;
  plan: Size;
  chosen: boolean;
  labelled: boolean;
}

const LABEL_WIDTH = 140;
/** Plans are drawn on white, whatever the theme. */
const colours = PALETTES.light;

export const PinMarker = memo(function PinMarker({ pin, plan, chosen, labelled }: Props) {
  const size = chosen ? 34 : 22;
  const [across, down] = [pin.x / plan.width, pin.y / plan.height];
  // Near an edge the label leans inwards, so that the frame does not cut it off.
  const alignItems = across < 0.15 ? "flex-start" : across > 0.85 ? "flex-end" : "center";
  const left = {
    "flex-start": 0,
    center: (size - LABEL_WIDTH) / 2,
    "flex-end": size - LABEL_WIDTH,
  };
  return (
    <View
      testID={chosen ? "chosen-pin" : undefined}
      className="absolute items-center justify-center rounded-full border border-white"
      style={{
        left: `${across * 100}%`,
        top: `${down * 100}%`,
        width: size,
        height: size,
        margin: -size / 2,
        zIndex: chosen ? 1 : 0,
        backgroundColor: colours[chosen ? "accent" : PIN_COLOURS[pin.kind]],
      }}
    >
      <Icon name={iconOf(pin)} size={size * 0.62} colour="on-chip" />
      {(chosen || labelled) && pin.label !== "" && (
        <View
          className="absolute"
          style={{
            width: LABEL_WIDTH,
            left: left[alignItems],
            alignItems,
            [down > 0.85 ? "bottom" : "top"]: size,
          }}
        >
          <Text
            numberOfLines={2}
            allowFontScaling={false}
            className="rounded bg-white px-1 text-center font-strong text-xs"
            style={{ color: colours.ink }}
          >
            {pin.label}
          </Text>
        </View>
      )}
    </View>
  );
});
