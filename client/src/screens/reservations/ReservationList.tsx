import type { Home } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { QueryList } from "../../components/frames/QueryList";
import { useHomeQuery } from "../../hooks/useHome";
import { useSearchAction } from "../loans/useSearchAction";
import { ReservationCard } from "./ReservationCard";

/** Ready ones, whose position is 0, come first. */
const nearestFirst = (home: Home) =>
  [...home.reservations].sort((a, b) => a.queuePosition - b.queuePosition);

export function ReservationList() {
  const { t } = useTranslation();
  return (
    <QueryList
      query={useHomeQuery()}
      rowsOf={nearestFirst}
      keyOf={({ id }) => id}
      renderRow={(reservation) => <ReservationCard reservation={reservation} cancellable />}
      empty={{
        icon: "bookmark-border",
        title: t("reservations.empty"),
        text: t("reservations.emptyText"),
        action: useSearchAction(),
      }}
    />
  );
}
