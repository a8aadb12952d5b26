import { isStale, type Area } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import type { ChipProps } from "../../components/status/Chip";
import { joined } from "../../components/text/wording";
import { useFormat } from "../../hooks/useFormat";
import { useNow } from "../../hooks/useNow";

/** How far an area's reading can be trusted. It also goes stale on screen, as it would offline. */
export function useAreaStatus({ latest, stale: staleWhenSent, floorName }: Area) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  if (!latest) {
    const warning: ChipProps = { label: t("conditions.noReadings") };
    return { stale: true, subtitle: floorName, warning };
  }

  const stale = staleWhenSent || isStale(Date.parse(latest.at), now);
  const today = format.isoDate(latest.at) === format.isoDate(now);
  const when = today ? format.time(latest.at) : format.dateTime(latest.at);
  const warning: ChipProps = { label: t("conditions.stale"), tone: "caution", icon: "history" };
  return {
    stale,
    subtitle: joined(floorName, t("conditions.measuredAt", { when })),
    warning: stale ? warning : undefined,
  };
}
