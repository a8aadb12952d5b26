import { HOUR, type Measure, type Reading } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { G, Line, Path, Text } from "react-native-svg";
import { AppText } from "../../components/text/AppText";
import { useFormat } from "../../hooks/useFormat";
import { useNow } from "../../hooks/useNow";
import { FONTS } from "../../theme/type";
import { useColours } from "../../theme/useColours";
import { linePath, shareOfDay, valueTicks } from "./graphGeometry";
import { useMeasureText } from "./useMeasureText";

const HEIGHT = 200;
const MARGIN = { left: 32, right: 6, top: 10, bottom: 26 };
const HOURS_BACK = [20, 14, 8, 2];

export function DayGraph({ history, measure }: { history: Reading[]; measure: Measure }) {
  const { t } = useTranslation();
  const [format, colours, now, textOf] = [useFormat(), useColours(), useNow(), useMeasureText()];
  const [width, setWidth] = useState(0);

  const samples = history.map((mean) => ({ at: Date.parse(mean.at), value: mean[measure] }));
  const values = samples.map(({ value }) => value);
  const ticks = valueTicks(values);
  const [bottom, top] = [Math.min(...ticks), Math.max(...ticks)];
  const xOf = (at: number) =>
    MARGIN.left + shareOfDay(at, now) * (width - MARGIN.left - MARGIN.right);
  const yOf = (value: number) =>
    MARGIN.top + ((top - value) / (top - bottom)) * (HEIGHT - MARGIN.top - MARGIN.bottom);
  const hours = HOURS_BACK.map((back) => (Math.floor(now / HOUR) - back) * HOUR);

  const highest = textOf(measure, Math.max(...values));
  const summary = t("conditions.graph", {
    measure: highest.name,
    lowest: textOf(measure, Math.min(...values)).figure,
    highest: `${highest.figure} ${highest.unit}`,
  });
  const lettering = { fill: colours["ink-muted"], fontFamily: FONTS.regular, fontSize: 12 };
  return (
    <>
      <AppText bold>{summary}</AppText>
      <View
        aria-hidden
        testID="day-graph"
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={HEIGHT} style={{ position: "absolute" }}>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line
                x1={MARGIN.left}
                x2={xOf(now)}
                y1={yOf(tick)}
                y2={yOf(tick)}
                stroke={colours.outline}
                strokeOpacity={0.5}
              />
              <Text x={MARGIN.left - 6} y={yOf(tick) + 4} textAnchor="end" {...lettering}>
                {format.number(tick)}
              </Text>
            </G>
          ))}
          {hours.map((at) => (
            <Text key={at} x={xOf(at)} y={HEIGHT - 6} textAnchor="middle" {...lettering}>
              {format.time(at)}
            </Text>
          ))}
          <Path
            d={linePath(samples, ({ at, value }) => [xOf(at), yOf(value)])}
            fill="none"
            stroke={colours.ink}
            strokeWidth={samples.length < 12 ? 5 : 2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </>
  );
}
