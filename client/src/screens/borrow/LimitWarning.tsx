import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Message } from "../../components/status/Message";
import { useFailureText } from "../../hooks/useFailureText";
import { useHome } from "../../hooks/useHome";
import { useNow } from "../../hooks/useNow";
import { useAppNavigation } from "../../routes/navigation";
import type { Failure } from "../../services/failure";
import { urgencyOf } from "../loans/loanTimes";

/** Says before the scan what the server would say after it. */
export function LimitWarning() {
  const { t } = useTranslation();
  const textOf = useFailureText();
  const now = useNow();
  const { popTo } = useAppNavigation();
  const { loans, settings, user } = useHome();
  const titles = loans
    .filter((loan) => urgencyOf(loan, now, settings) === "overdue")
    .map(({ title }) => title);

  function foreseen(): Failure | undefined {
    if (user.suspended) return { code: "borrowing_suspended" };
    if (titles.length > 0) return { code: "has_overdue", details: { titles } };
    if (loans.length >= settings.maxLoans)
      return { code: "loan_limit", details: { limit: settings.maxLoans } };
  }

  const refusal = foreseen();
  if (!refusal) return null;
  return (
    <>
      <Message tone="caution" text={textOf(refusal)} />
      {!user.suspended && (
        <Button
          variant="outlined"
          label={t("borrow.openLoans")}
          onPress={() => popTo("Tabs", { screen: "MyLoans", params: { tab: "loans" } })}
        />
      )}
    </>
  );
}
