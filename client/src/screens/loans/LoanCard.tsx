import type { Loan } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/text/AppText";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation } from "../../routes/navigation";
import { TitleCard } from "../item/TitleCard";
import { LoanActions } from "./LoanActions";
import { useLoanChips } from "./useLoanChips";

/** An open loan, with its buttons. */
export function LoanCard({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const chipsOf = useLoanChips();
  const { id, dueAt } = loan;
  return (
    <TitleCard
      of={loan}
      chips={chipsOf(loan)}
      onPress={() => navigate("Loan", { id })}
      footer={<LoanActions key={id} loan={loan} />}
    >
      <AppText>{t("loans.due", { when: format.dateTime(dueAt) })}</AppText>
    </TitleCard>
  );
}
