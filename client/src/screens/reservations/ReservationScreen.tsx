import { useTranslation } from "react-i18next";
import { Card } from "../../components/cards/Card";
import { Screen } from "../../components/frames/Screen";
import { AppText } from "../../components/text/AppText";
import { Fact } from "../../components/text/Fact";
import { Figure } from "../../components/text/Figure";
import { useFormat } from "../../hooks/useFormat";
import { useHome, useHomeQuery } from "../../hooks/useHome";
import { useNow } from "../../hooks/useNow";
import { useParams } from "../../routes/navigation";
import { loansApi } from "../../services/loans";
import { BorrowButton } from "../borrow/BorrowButton";
import { CatalogueLink } from "../item/CatalogueLink";
import { TitleHeading } from "../item/TitleHeading";
import { Deadline } from "../loans/Deadline";
import { CancelButton } from "./CancelButton";
import { usePickupPlace } from "./usePickupPlace";
import { statusAt, useReservationChip } from "./useReservationChip";

export function ReservationScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const chipOf = useReservationChip();
  const place = usePickupPlace();
  const { id } = useParams<"Reservation">();
  const { reservations, settings } = useHome();
  // A live reservation comes from Home, which is saved for offline use.
  const live = reservations.find((reservation) => reservation.id === id);
  const home = useHomeQuery();
  const ended = loansApi.useReservationQuery({ params: { id } }, { skip: Boolean(live) });
  const reservation = live ?? ended.currentData;
  const status = reservation && statusAt(reservation, now);

  return (
    <Screen<unknown> query={live ? home : ended}>
      {reservation && (
        <>
          <TitleHeading of={reservation} chips={[chipOf(reservation)]} />
          <Card>
            {status === "ready" && reservation.readyUntil && (
              <>
                <Figure value={reservation.pickupCode ?? ""} label={t("reservations.pickupCode")} />
                <Deadline label={t("reservations.deadline")} at={reservation.readyUntil} />
                <Fact label={t("reservations.place")} value={place} />
                <BorrowButton itemId={reservation.itemId} />
              </>
            )}
            {status === "waiting" && (
              <>
                <Figure value={reservation.queuePosition} label={t("reservations.position")} />
                <AppText>{t("reservations.whatNext", { count: settings.holdPickupDays })}</AppText>
              </>
            )}
            {status === "expired" && <AppText>{t("reservations.expiredText")}</AppText>}
            <Fact
              label={t("reservations.placedAt")}
              value={format.dateTime(reservation.placedAt)}
            />
          </Card>
          <CatalogueLink itemId={reservation.itemId} />
          {live && <CancelButton reservation={live} />}
        </>
      )}
    </Screen>
  );
}
