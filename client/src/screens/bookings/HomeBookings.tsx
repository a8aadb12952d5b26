import { useTranslation } from "react-i18next";
import { Section } from "../../components/cards/Section";
import { useHome } from "../../hooks/useHome";
import { useAppNavigation } from "../../routes/navigation";
import { OwnConsultation } from "../consultations/OwnConsultation";
import { EventCard } from "../events/EventCard";
import { BookingCard } from "./BookingCard";

export function HomeBookings() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { bookings, consultations, nextEvent } = useHome();
  if (bookings.length + consultations.length === 0 && !nextEvent) return null;
  return (
    <Section title={t("bookings.comingUp")}>
      {bookings.map((booking) => (
        <BookingCard
          key={booking.id}
          booking={booking}
          onPress={() => navigate("Booking", { id: booking.id })}
        />
      ))}
      {consultations.map((slot) => (
        <OwnConsultation key={slot.id} slot={slot} />
      ))}
      {nextEvent && (
        <EventCard event={nextEvent} onPress={() => navigate("Event", { id: nextEvent.id })} />
      )}
    </Section>
  );
}
