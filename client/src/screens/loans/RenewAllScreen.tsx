import type { Loan } from "@library-patron/contract";
import { useState } from "react";
import { useAction, type Outcome } from "../../hooks/useAction";
import { keepLoan, loansApi } from "../../services/loans";
import { useAppDispatch } from "../../store/hooks";
import { RenewalChoice } from "./RenewalChoice";
import { RenewalResults, type RenewalResult } from "./RenewalResults";
import { useRenewalQuestion } from "./useRenewalQuestion";

export function RenewAllScreen() {
  const dispatch = useAppDispatch();
  const mayGoAhead = useRenewalQuestion();
  const [results, setResults] = useState<RenewalResult[]>();
  const renew = useAction(loansApi.endpoints.renew, {
    inline: true,
    onSuccess: (loan) => dispatch(keepLoan(loan)),
  });

  async function renewEach(loans: Loan[]) {
    if (!(await mayGoAhead(loans))) return;
    const attempt = async (loan: Loan) => ({
      loan,
      outcome: await renew.run({ params: { id: loan.id } }),
    });
    setResults(await Promise.all(loans.map(attempt)));
  }

  async function retry(loan: Loan, sendAgain: () => Promise<Outcome<Loan>>) {
    const outcome = await sendAgain();
    setResults((all) => all?.map((result) => (result.loan === loan ? { loan, outcome } : result)));
  }

  return results ? (
    <RenewalResults results={results} action={renew} onRetry={retry} />
  ) : (
    <RenewalChoice action={renew} onRenew={renewEach} />
  );
}
