import type { Reservation } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/text/AppText";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation } from "../../routes/navigation";
import { TitleCard } from "../item/TitleCard";
import { CancelButton } from "./CancelButton";
import { usePickupPlace } from "./usePickupPlace";
import { useReservationChip } from "./useReservationChip";

interface Props {
  reservation: Reservation;
  cancellable?: boolean;
}

export function ReservationCard({ reservation, cancellable }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const chipOf = useReservationChip();
  const place = usePickupPlace();
  const { id, status, readyUntil, pickupCode, placedAt } = reservation;
  return (
    <TitleCard
      of={reservation}
      chips={[chipOf(reservation)]}
      onPress={() => navigate("Reservation", { id })}
      footer={cancellable && <CancelButton key={id} reservation={reservation} />}
    >
      {status === "ready" && readyUntil ? (
        <>
          <AppText>{t("reservations.collectBy", { when: format.dateTime(readyUntil) })}</AppText>
          <AppText variant="small" tone="muted">
            {place}
          </AppText>
          <AppText variant="small" bold>
            {t("reservations.code", { code: pickupCode })}
          </AppText>
        </>
      ) : (
        <AppText>{t("reservations.since", { when: format.day(placedAt) })}</AppText>
      )}
    </TitleCard>
  );
}
