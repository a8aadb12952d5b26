import type { Loan } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { ButtonRow } from "../../components/buttons/ButtonRow";
import { Remarks } from "../../components/text/Remarks";
import { RenewButton } from "./RenewButton";
import { ReturnButton } from "./ReturnButton";
import { useRenewalPreview } from "./useRenewalPreview";

/** An open loan's buttons, under a line that says what to expect of them. */
export function LoanActions({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const previewOf = useRenewalPreview();
  return (
    <>
      <Remarks
        texts={loan.status === "return_pending" ? [t("loans.yoursUntilScanned")] : previewOf(loan)}
      />
      <ButtonRow>
        <RenewButton loan={loan} />
        <ReturnButton loan={loan} />
      </ButtonRow>
    </>
  );
}
