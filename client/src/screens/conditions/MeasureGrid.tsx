import { MEASURES, type Measurements } from "@library-patron/contract";
import { View } from "react-native";
import { Chip } from "../../components/status/Chip";
import { Figure } from "../../components/text/Figure";
import { useTextScale } from "../../device/textScale";
import { useCramped } from "../../hooks/useCramped";
import { useMeasureText } from "./useMeasureText";

/** A reading's four values. Those of a stale one lose their colours, which would vouch for them. */
export function MeasureGrid({ reading, stale }: { reading: Measurements; stale: boolean }) {
  const textOf = useMeasureText();
  const onMonitor = useTextScale() < 1.25 ? "md:basis-1/5" : "";
  const cell = useCramped() ? "w-full" : `grow basis-2/5 ${onMonitor}`;
  return (
    <View className="flex-row flex-wrap gap-3">
      {MEASURES.map((measure) => {
        const { name, figure, unit, band, tone } = textOf(measure, reading[measure]);
        return (
          <View key={measure} className={`gap-1 ${cell}`}>
            <Figure compact value={figure} unit={unit} label={name} />
            <Chip label={band} tone={stale ? "neutral" : tone} />
          </View>
        );
      })}
    </View>
  );
}
