import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { resultsOf } from "../../../components/frames/query";
import { QueryList } from "../../../components/frames/QueryList";
import { deskApi } from "../../../services/desk";
import { DeskLoanCard } from "./DeskLoanCard";

const LISTS = { PendingReturns: "return_pending", OverdueLoans: "overdue" } as const;

export function LoanListScreen() {
  const { t } = useTranslation();
  const list = LISTS[useRoute().name as keyof typeof LISTS];
  return (
    <QueryList
      width="wide"
      query={deskApi.useDeskLoansInfiniteQuery({ query: { list } })}
      rowsOf={resultsOf}
      keyOf={({ id }) => id}
      renderRow={(loan) => <DeskLoanCard key={loan.id} loan={loan} />}
      empty={{
        icon: "task-alt",
        title: t(`desk.empty.${list}.title`),
        text: t(`desk.empty.${list}.text`),
      }}
    />
  );
}
