import type { Loan } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { useLoanAction } from "./useLoanAction";

/** Asks to return a loan, or takes that back. Neither needs a question, since each undoes the other. */
export function ReturnButton({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const request = useLoanAction("requestReturn", ({ title }) => t("loans.returnNoted", { title }));
  const withdraw = useLoanAction("withdrawReturn", () => t("loans.returnWithdrawn"));
  const pending = loan.status === "return_pending";
  const action = pending ? withdraw : request;
  return (
    <Button
      variant="outlined"
      icon={pending ? undefined : "move-to-inbox"}
      label={t(pending ? "loans.withdrawReturn" : "loans.return")}
      action={action}
      onPress={() => action.run({ params: { id: loan.id } })}
    />
  );
}
