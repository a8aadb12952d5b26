import type { Loan } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { ModalCard } from "../../components/overlays/ModalCard";
import { Remarks } from "../../components/text/Remarks";
import { useHome } from "../../hooks/useHome";
import { TitleHeading } from "../item/TitleHeading";
import { Deadline } from "../loans/Deadline";

interface Props {
  loan: Loan;
  onScanAnother: () => void;
  onDone: () => void;
}

export function Receipt({ loan, onScanAnother, onDone }: Props) {
  const { t } = useTranslation();
  const { loans, settings } = useHome();
  return (
    <ModalCard title={t("borrow.receipt")} onClose={onScanAnother} closeButton={false}>
      <TitleHeading of={loan} chips={[{ label: t("borrow.yours"), tone: "good", icon: "check" }]} />
      <Card>
        <Deadline label={t("loans.dueLabel")} at={loan.dueAt} />
        <Remarks
          texts={[
            t("loans.renewalsLeft", { count: loan.renewal.left }),
            t("loans.count", { number: loans.length, limit: settings.maxLoans }),
          ]}
        />
      </Card>
      <Button icon="qr-code-scanner" label={t("borrow.scanAnother")} onPress={onScanAnother} />
      <Button variant="outlined" label={t("common.done")} onPress={onDone} />
    </ModalCard>
  );
}
