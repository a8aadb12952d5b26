import type { Loan } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { useFormat } from "../../hooks/useFormat";
import { useSettings } from "../../hooks/useHome";
import { useNow } from "../../hooks/useNow";
import { urgencyOf } from "./loanTimes";
import { useLoanAction } from "./useLoanAction";
import { useRenewalQuestion } from "./useRenewalQuestion";

/** Filled when renewing is the thing to do. It stays tappable when it would fail: the server decides. */
export function RenewButton({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const pressing = urgencyOf(loan, useNow(), useSettings()) !== "none";
  const mayGoAhead = useRenewalQuestion();
  const renew = useLoanAction("renew", ({ title, dueAt }) =>
    t("loans.renewed", { title, when: format.dateTime(dueAt) }),
  );
  return (
    <Button
      variant={pressing && !loan.renewal.refusal ? "filled" : "outlined"}
      icon="autorenew"
      label={t("loans.renew")}
      action={renew}
      onPress={async () => (await mayGoAhead([loan])) && renew.run({ params: { id: loan.id } })}
    />
  );
}
