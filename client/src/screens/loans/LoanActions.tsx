import type { Loan } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { ButtonRow } from "../../components/buttons/ButtonRow";
import { AppText } from "../../components/text/AppText";
import { RenewButton } from "./RenewButton";
import { ReturnButton } from "./ReturnButton";
import { useRenewalPreview } from "./useRenewalPreview";

/** An open loan's buttons, under a line that says what to expect of them. */
export function LoanActions({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const previewOf = useRenewalPreview();
  return (
    <>
      <AppText variant="small" tone="muted">
        {loan.status === "return_pending" ? t("loans.yoursUntilScanned") : previewOf(loan)}
      </AppText>
      <ButtonRow>
        <RenewButton loan={loan} />
        <ReturnButton loan={loan} />
      </ButtonRow>
    </>
  );
}
