import type { Loan } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Section } from "../../../components/cards/Section";
import { AppText } from "../../../components/text/AppText";
import { useSettings } from "../../../hooks/useHome";
import { DeskLoanCard } from "../lists/DeskLoanCard";

export function PatronLoans({ loans }: { loans: Loan[] }) {
  const { t } = useTranslation();
  const { maxLoans } = useSettings();
  return (
    <Section title={t("desk.patron.loans", { open: loans.length, limit: maxLoans })}>
      {loans.length === 0 && <AppText tone="muted">{t("desk.patron.noLoans")}</AppText>}
      {loans.map((loan) => (
        <DeskLoanCard key={loan.id} loan={loan} />
      ))}
    </Section>
  );
}
