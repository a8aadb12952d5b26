import { useTranslation } from "react-i18next";
import { resultsOf } from "../../components/frames/query";
import { QueryList } from "../../components/frames/QueryList";
import { loansApi } from "../../services/loans";
import { LoanCard } from "./LoanCard";

export function HistoryList() {
  const { t } = useTranslation();
  return (
    <QueryList
      query={loansApi.useLoanHistoryInfiniteQuery()}
      rowsOf={resultsOf}
      keyOf={({ id }) => id}
      renderRow={(loan) => <LoanCard loan={loan} />}
      empty={{ icon: "history", title: t("loans.noHistory"), text: t("loans.noHistoryText") }}
    />
  );
}
