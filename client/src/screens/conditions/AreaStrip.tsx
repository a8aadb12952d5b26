import { MEASURES, type Area } from "@library-patron/contract";
import { ListCard } from "../../components/cards/ListCard";
import type { IconName } from "../../components/icons/Icon";
import type { ChipProps } from "../../components/status/Chip";
import { joined } from "../../components/text/wording";
import { useAppNavigation } from "../../routes/navigation";
import { useAreaStatus } from "./useAreaStatus";
import { useMeasureText } from "./useMeasureText";

const ICONS = {
  aqi: "air",
  noiseDb: "volume-up",
  humidityPct: "water-drop",
  tempC: "thermostat",
} satisfies Record<string, IconName>;

/** An area's status in a line of chips. */
export function AreaStrip({ area }: { area: Area }) {
  const navigation = useAppNavigation();
  const textOf = useMeasureText();
  const { subtitle, warning } = useAreaStatus(area);
  const { latest } = area;
  const values = MEASURES.map((measure): ChipProps | null => {
    if (!latest) return null;
    const { figure, unit, band, tone } = textOf(measure, latest[measure]);
    const label = joined(band, `${figure} ${unit}`);
    return { label, tone, icon: ICONS[measure] };
  });
  return (
    <ListCard
      title={area.name}
      subtitle={subtitle}
      chips={warning ? [warning] : values}
      onPress={() => navigation.navigate("Area", { id: area.id })}
    />
  );
}
