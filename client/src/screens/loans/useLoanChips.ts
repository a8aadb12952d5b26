import type { Loan } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import type { ChipProps } from "../../components/status/Chip";
import { useSettings } from "../../hooks/useHome";
import { useNow } from "../../hooks/useNow";
import { daysUntilDue, urgencyOf } from "./loanTimes";

/** A loan's state as chips; none for a loan that is simply running. */
export function useLoanChips(): (loan: Loan) => ChipProps[] {
  const { t } = useTranslation();
  const settings = useSettings();
  const now = useNow();

  function timeChips(loan: Loan): ChipProps[] {
    const urgency = urgencyOf(loan, now, settings);
    if (urgency === "none") return [];
    const days = daysUntilDue(loan, now, settings);
    if (urgency === "overdue") {
      const label = days < 0 ? t("loans.overdueBy", { count: -days }) : t("loans.overdue");
      return [{ label, tone: "bad", icon: "error" }];
    }
    const label = days === 0 ? t("loans.dueToday") : t("loans.dueIn", { count: days });
    return [{ label, tone: "caution", icon: "schedule" }];
  }

  return (loan) => {
    if (loan.lost) return [{ label: t("loans.lost"), tone: "bad" }];
    if (loan.status === "returned")
      return [{ label: t("loans.returned"), tone: "good", icon: "check" }];
    if (loan.status !== "return_pending") return timeChips(loan);
    return [...timeChips(loan), { label: t("loans.returnRequested"), icon: "move-to-inbox" }];
  };
}
