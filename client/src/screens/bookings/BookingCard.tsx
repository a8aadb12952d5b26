import type { Booking } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../components/cards/ListCard";
import { Icon } from "../../components/icons/Icon";
import { AppText } from "../../components/text/AppText";
import { useFormat } from "../../hooks/useFormat";

const STATUS_TONES = {
  booked: "booked",
  checked_in: "good",
  released: "neutral",
  no_show: "bad",
  completed: "neutral",
} as const;

export function BookingCard({ booking, onPress }: { booking: Booking; onPress?: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { resource, status, start, end, checkInFrom, checkInBy, cancelled } = booking;
  const label = t(cancelled ? "bookings.cancelled" : `bookings.status.${status}`);
  return (
    <ListCard
      title={resource.name}
      subtitle={format.span(start, end)}
      leading={<Icon name={resource.kind === "room" ? "meeting-room" : "computer"} />}
      chips={[{ label, tone: STATUS_TONES[status] }]}
      onPress={onPress}
    >
      {status === "booked" && (
        <AppText variant="small">
          {t("bookings.checkInWindow", {
            from: format.time(checkInFrom),
            by: format.time(checkInBy),
          })}
        </AppText>
      )}
    </ListCard>
  );
}
