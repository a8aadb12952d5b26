import type { Reservation, ReservationStatus } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import type { ChipProps } from "../../components/status/Chip";
import { useNow } from "../../hooks/useNow";

const LOOKS = {
  waiting: { tone: "caution", icon: "hourglass-top" },
  ready: { tone: "good", icon: "inventory-2" },
  collected: { tone: "good", icon: "check" },
  cancelled: { tone: "neutral" },
  expired: { tone: "bad", icon: "timer-off" },
} as const;

/** A saved reservation runs out while the phone is offline, too. */
export const statusAt = ({ status, readyUntil }: Reservation, now: number): ReservationStatus =>
  status === "ready" && readyUntil && now > Date.parse(readyUntil) ? "expired" : status;

export function useReservationChip(): (reservation: Reservation) => ChipProps {
  const { t } = useTranslation();
  const now = useNow();
  return (reservation) => {
    const status = statusAt(reservation, now);
    const label = t(`reservations.statuses.${status}`, { position: reservation.queuePosition });
    return { label, ...LOOKS[status] };
  };
}
