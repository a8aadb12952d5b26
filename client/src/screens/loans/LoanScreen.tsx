import { useTranslation } from "react-i18next";
import { Card } from "../../components/cards/Card";
import { Screen } from "../../components/frames/Screen";
import { Fact } from "../../components/text/Fact";
import { useFormat } from "../../hooks/useFormat";
import { useHome, useHomeQuery } from "../../hooks/useHome";
import { useParams } from "../../routes/navigation";
import { loansApi } from "../../services/loans";
import { CatalogueLink } from "../item/CatalogueLink";
import { TitleHeading } from "../item/TitleHeading";
import { Deadline } from "./Deadline";
import { LoanActions } from "./LoanActions";
import { useLoanChips } from "./useLoanChips";

export function LoanScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const chipsOf = useLoanChips();
  const { id } = useParams<"Loan">();
  // An open loan comes from Home, which is saved for offline use.
  const open = useHome().loans.find((loan) => loan.id === id);
  const home = useHomeQuery();
  const closed = loansApi.useLoanQuery({ params: { id } }, { skip: Boolean(open) });
  const loan = open ?? closed.currentData;

  return (
    <Screen<unknown> query={open ? home : closed}>
      {loan && (
        <>
          <TitleHeading of={loan} chips={chipsOf(loan)} />
          {!loan.returnedAt && (
            <Card>
              <Deadline label={t("loans.dueLabel")} at={loan.dueAt} />
              <LoanActions key={id} loan={loan} />
            </Card>
          )}
          <Card>
            <Fact label={t("loans.borrowedAt")} value={format.dateTime(loan.borrowedAt)} />
            <Fact
              label={t("loans.returnRequested")}
              value={loan.returnRequestedAt && format.dateTime(loan.returnRequestedAt)}
            />
            <Fact
              label={t(loan.lost ? "loans.lost" : "loans.returned")}
              value={loan.returnedAt && format.dateTime(loan.returnedAt)}
            />
            <Fact label={t("loans.renewCount")} value={loan.renewCount} />
            <Fact label={t("borrow.barcode")} value={loan.copyBarcode} />
          </Card>
          <CatalogueLink itemId={loan.itemId} />
        </>
      )}
    </Screen>
  );
}
