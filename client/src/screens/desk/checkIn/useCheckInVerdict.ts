import type { CheckIn } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { joined } from "../../../components/text/wording";
import { useFormat } from "../../../hooks/useFormat";
import type { VerdictProps } from "../scanning/Verdict";

const LOOKS = {
  reshelve: { tone: "good", icon: "shelves" },
  hold_shelf: { tone: "booked", icon: "inventory-2" },
  needs_staff: { tone: "caution", icon: "warning" },
} as const;

export function useCheckInVerdict(): (checkIn: CheckIn) => VerdictProps {
  const { t } = useTranslation();
  const format = useFormat();
  return ({
    outcome,
    title,
    barcode,
    location,
    shelfMark,
    closedLoan,
    pickupCode,
    readyUntil,
  }) => ({
    ...LOOKS[outcome],
    headline: t(`desk.checkIn.outcomes.${outcome}`),
    subject: title,
    code: pickupCode,
    detail: joined(
      readyUntil
        ? t("desk.holds.until", { time: format.dateTime(readyUntil) })
        : joined(location, shelfMark),
      barcode,
      !closedLoan && t("desk.checkIn.notOnLoan"),
    ),
  });
}
