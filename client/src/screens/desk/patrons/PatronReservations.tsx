import type { Reservation } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../../components/cards/ListCard";
import { Section } from "../../../components/cards/Section";
import { AppText } from "../../../components/text/AppText";
import { HoldCard } from "../lists/HoldCard";

export function PatronReservations({ reservations }: { reservations: Reservation[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t("desk.patron.reservations")}>
      {reservations.length === 0 && (
        <AppText tone="muted">{t("desk.patron.noReservations")}</AppText>
      )}
      {reservations.map((reservation) => {
        const { id, status, title, volume, queuePosition: position } = reservation;
        return status === "ready" ? (
          <HoldCard key={id} hold={reservation} />
        ) : (
          <ListCard
            key={id}
            title={title}
            subtitle={volume}
            chips={[{ label: t("desk.patron.waiting", { position }), tone: "caution" }]}
          />
        );
      })}
    </Section>
  );
}
