import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { code128 } from "./code128";

/** A Code 128 barcode of ASCII text, black on white in both themes so that scanners read it. */
export function Barcode({ value, height = 96 }: { value: string; height?: number }) {
  const { t } = useTranslation();
  const { path, width } = useMemo(() => code128(value), [value]);
  return (
    <View
      accessible
      role="img"
      aria-label={t("common.barcode", { value })}
      className="gap-2 rounded-xl bg-white px-2 pb-3 pt-4"
    >
      <Svg width="100%" height={height} viewBox={`0 0 ${width} 1`} preserveAspectRatio="none">
        <Path d={path} fill="black" />
      </Svg>
      <Text
        maxFontSizeMultiplier={1.5}
        className="text-center font-strong text-lg tracking-widest text-black"
      >
        {value}
      </Text>
    </View>
  );
}
