import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/cards/RowGroup";
import { Section } from "../../components/cards/Section";
import { AppText } from "../../components/text/AppText";
import { useFormat } from "../../hooks/useFormat";
import { useHome } from "../../hooks/useHome";
import { useNow } from "../../hooks/useNow";
import { useAppNavigation } from "../../routes/navigation";
import { LoanCard } from "../loans/LoanCard";
import { urgencyOf, type Urgency } from "../loans/loanTimes";
import { useSearchAction } from "../loans/useSearchAction";
import { ReservationCard } from "../reservations/ReservationCard";
import { statusAt } from "../reservations/useReservationChip";

/** What needs the patron now, the most pressing first; or word that nothing does. */
export function HomeLoans() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { navigate } = useAppNavigation();
  const search = useSearchAction();
  const { loans, reservations, settings } = useHome();
  const loansThatAre = (urgency: Urgency) =>
    loans.filter((loan) => urgencyOf(loan, now, settings) === urgency);
  const overdue = loansThatAre("overdue");
  const dueSoon = loansThatAre("dueSoon");
  const ready = reservations.filter((reservation) => statusAt(reservation, now) === "ready");
  const [next] = loans;

  return (
    <>
      {overdue.length > 0 && (
        <Section title={t("loans.overdue")}>
          <AppText variant="small" tone="muted">
            {t("home.overdueBlocks", { count: overdue.length })}
          </AppText>
          {overdue.map((loan) => (
            <LoanCard key={loan.id} loan={loan} />
          ))}
        </Section>
      )}
      {ready.length > 0 && (
        <Section title={t("reservations.statuses.ready")}>
          {ready.map((reservation) => (
            <ReservationCard key={reservation.id} reservation={reservation} />
          ))}
        </Section>
      )}
      {dueSoon.length > 0 && (
        <Section title={t("home.dueSoon")}>
          {dueSoon.map((loan) => (
            <LoanCard key={loan.id} loan={loan} />
          ))}
        </Section>
      )}
      {overdue.length + dueSoon.length === 0 && (
        <RowGroup
          title={t("loans.tabs.loans")}
          rows={[
            next
              ? {
                  icon: "task-alt",
                  label: t("home.nothingDue"),
                  detail: t("home.nextDue", {
                    title: next.title,
                    when: format.dateTime(next.dueAt),
                  }),
                  onPress: () => navigate("Tabs", { screen: "MyLoans", params: { tab: "loans" } }),
                }
              : {
                  icon: "search",
                  label: t("home.noLoans"),
                  detail: t("home.noLoansText"),
                  onPress: search.onPress,
                },
          ]}
        />
      )}
    </>
  );
}
