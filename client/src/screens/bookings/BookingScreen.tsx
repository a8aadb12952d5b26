import { MINUTE } from "@library-patron/contract";
import { Screen } from "../../components/frames/Screen";
import { useHome } from "../../hooks/useHome";
import { useParams } from "../../routes/navigation";
import { bookingsApi } from "../../services/bookings";
import { BookingActions } from "./BookingActions";
import { BookingCard } from "./BookingCard";
import { RoomControls } from "./RoomControls";

export function BookingScreen() {
  const params = useParams<"Booking">();
  const query = bookingsApi.useBookingQuery({ params }, { pollingInterval: MINUTE });
  // Home's saved copy stands in while the phone is offline.
  const saved = useHome().bookings.find(({ id }) => id === params.id);
  const booking = query.currentData ?? saved;
  return (
    <Screen query={{ ...query, data: booking, currentData: booking }}>
      {(shown) => (
        <>
          <BookingCard booking={shown} />
          <BookingActions booking={shown} />
          {shown.status === "checked_in" && shown.resource.smart && (
            <RoomControls booking={shown} />
          )}
        </>
      )}
    </Screen>
  );
}
