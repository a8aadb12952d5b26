import type { Loan } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useSettings } from "../../hooks/useHome";
import { useNow } from "../../hooks/useNow";
import { dueIfRenewed } from "./loanTimes";

/** What renewing would do: the renewals left, and the new date or the obstacle. */
export function useRenewalPreview(): (loan: Loan) => string[] {
  const { t } = useTranslation();
  const when = useFormat().dateTime(dueIfRenewed(useNow(), useSettings()));
  return ({ renewal: { left, refusal } }) => {
    if (refusal === "renewal_limit") return [t("loans.cannotRenew.renewal_limit")];
    const outcome = refusal ? t(`loans.cannotRenew.${refusal}`) : t("loans.renewsTo", { when });
    return [outcome, t("loans.renewalsLeft", { count: left })];
  };
}
