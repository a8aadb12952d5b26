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
      {loan.status === "return_pending" && (
        <AppText variant="small">{t("loans.yoursUntilScanned")}</AppText>
      )}
      <AppText variant="small" tone="muted">
        {previewOf(loan)}
      </AppText>
      <ButtonRow>
        <RenewButton loan={loan} />
        <ReturnButton loan={loan} />
      </ButtonRow>
    </>
  );
}
