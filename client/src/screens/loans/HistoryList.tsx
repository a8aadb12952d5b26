import type { Loan } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { resultsOf } from "../../components/frames/query";
import { QueryList } from "../../components/frames/QueryList";
import { loansApi } from "../../services/loans";
import { HistoryCard } from "./HistoryCard";

const keyOf = ({ id }: Loan) => id;
const renderRow = (loan: Loan) => <HistoryCard loan={loan} />;

export function HistoryList() {
  const { t } = useTranslation();
  return (
    <QueryList
      query={loansApi.useLoanHistoryInfiniteQuery()}
      rowsOf={resultsOf}
      keyOf={keyOf}
      renderRow={renderRow}
      empty={{ icon: "history", title: t("loans.noHistory"), text: t("loans.noHistoryText") }}
    />
  );
}
