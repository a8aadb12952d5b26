import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import mark from "../../../assets/mark.json";
import { PALETTES } from "../../theme/palette";

/** The app's icon: books on a shelf, spaced like a barcode. It is the same in both themes. */
export function Logo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`}>
        <Rect width={mark.size} height={mark.size} rx={22} fill={PALETTES.light.accent} />
        <Path d={mark.path} fill={PALETTES.light["on-accent"]} />
      </Svg>
    </View>
  );
}
