import type { Loan } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { confirm } from "../../components/overlays/confirm";
import { useSettings } from "../../hooks/useHome";
import { useNow } from "../../hooks/useNow";
import { gainsLittle } from "./loanTimes";

/** Whether to go ahead. It asks only if one of these renewals would gain less than a day. */
export function useRenewalQuestion(): (loans: Loan[]) => Promise<boolean> {
  const { t } = useTranslation();
  const settings = useSettings();
  const now = useNow();
  return async (loans) => {
    const wasted = loans.filter((loan) => gainsLittle(loan, now, settings));
    if (wasted.length === 0) return true;
    return confirm({
      title: t("loans.renewEarly"),
      message: t("loans.renewEarlyText", {
        count: wasted.length,
        titles: wasted.map(({ title }) => title).join("; "),
      }),
      confirmLabel: t("loans.renewAnyway"),
      cancelLabel: t("loans.notNow"),
    });
  };
}
