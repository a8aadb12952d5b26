import type { LibraryEvent } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../components/cards/ListCard";
import { Icon } from "../../components/icons/Icon";
import type { ChipProps } from "../../components/status/Chip";
import { joined } from "../../components/text/wording";
import { useFormat } from "../../hooks/useFormat";
import { seatsLeft } from "./seats";

export function EventCard({ event, onPress }: { event: LibraryEvent; onPress?: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, start, end, location, cancelled, ownStatus, waitlistPosition } = event;
  const chips: ChipProps[] = [];
  if (cancelled) chips.push({ label: t("events.cancelled"), tone: "bad" });
  else if (ownStatus === "registered")
    chips.push({ label: t("events.status.registered"), tone: "good" });
  else if (ownStatus === "waitlisted")
    chips.push({ label: t("events.waitingAt", { position: waitlistPosition }), tone: "caution" });
  else if (seatsLeft(event) === 0) chips.push({ label: t("events.full") });
  return (
    <ListCard
      title={title}
      subtitle={joined(format.span(start, end), location)}
      leading={<Icon name="event" />}
      chips={chips}
      onPress={onPress}
    />
  );
}
