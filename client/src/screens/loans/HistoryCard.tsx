import type { Loan } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/text/AppText";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation } from "../../routes/navigation";
import { TitleCard } from "../item/TitleCard";

/** A closed loan. There may be thousands, so it draws little and does not follow the clock. */
export function HistoryCard({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const { id, lost, returnedAt } = loan;
  const when = returnedAt && format.date(returnedAt);
  return (
    <TitleCard
      of={loan}
      chips={[lost && { label: t("loans.lost"), tone: "bad" }]}
      onPress={() => navigate("Loan", { id })}
    >
      <AppText>{lost ? when : t("loans.returnedOn", { when })}</AppText>
    </TitleCard>
  );
}
