import type { OwnBooking } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { ButtonRow } from "../../components/buttons/ButtonRow";
import { ConfirmButton } from "../../components/buttons/ConfirmButton";
import { showToast } from "../../components/overlays/toast";
import { useAction } from "../../hooks/useAction";
import { useNow } from "../../hooks/useNow";
import { useAppNavigation } from "../../routes/navigation";
import { bookingsApi } from "../../services/bookings";

export function BookingActions({ booking }: { booking: OwnBooking }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const now = useNow();
  const { endpoints } = bookingsApi;
  const checkIn = useAction(endpoints.checkInToBooking);
  const extend = useAction(endpoints.extendBooking, {
    onSuccess: () => showToast(t("bookings.extended")),
  });
  const release = useAction(endpoints.releaseBooking);
  const {
    id,
    status,
    resource: { pinId },
  } = booking;
  if (status !== "booked" && status !== "checked_in") return null;

  const input = { params: { id } };
  return (
    <>
      {status === "booked" && (
        <Button
          variant={now < Date.parse(booking.checkInFrom) ? "outlined" : "filled"}
          label={t("bookings.checkIn")}
          icon="login"
          action={checkIn}
          onPress={() => checkIn.run(input)}
        />
      )}
      <ButtonRow>
        <Button
          variant="outlined"
          label={t("bookings.extend")}
          action={extend}
          onPress={() => extend.run(input)}
        />
        <ConfirmButton
          label={t("bookings.release")}
          action={release}
          question={{ title: t("bookings.releaseTitle"), message: t("bookings.releaseText") }}
          onConfirm={() => release.run(input)}
        />
      </ButtonRow>
      {pinId && (
        <Button
          variant="outlined"
          icon="map"
          label={t("bookings.onPlan")}
          onPress={() => navigate("FloorPlan", { pinId })}
        />
      )}
    </>
  );
}
