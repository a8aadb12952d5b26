import type { Loan } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Screen } from "../../components/frames/Screen";
import type { ChipProps } from "../../components/status/Chip";
import { Message } from "../../components/status/Message";
import { AppText } from "../../components/text/AppText";
import type { ActionState, Outcome } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation } from "../../routes/navigation";
import { isUnanswered } from "../../services/failure";
import { TitleCard } from "../item/TitleCard";

export interface RenewalResult {
  loan: Loan;
  outcome: Outcome<Loan>;
}

interface Props {
  results: RenewalResult[];
  action: ActionState;
  onRetry: (loan: Loan, sendAgain: () => Promise<Outcome<Loan>>) => void;
}

/** What became of each loan; those that still need the patron come first. */
export function RenewalResults({ results, action, onRetry }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { goBack } = useAppNavigation();
  const renewed = results.filter(({ outcome }) => outcome.ok);
  const others = results.filter(({ outcome }) => !outcome.ok);
  const due = ({ dueAt }: Loan) => t("loans.due", { when: format.dateTime(dueAt) });

  function chipOf(outcome: Outcome<Loan>): ChipProps {
    if (outcome.ok) return { label: t("loans.wasRenewed"), tone: "good", icon: "check" };
    if (isUnanswered(outcome.failure)) return { label: t("loans.unconfirmed"), tone: "caution" };
    return { label: t("loans.notRenewed"), tone: "bad", icon: "close" };
  }

  return (
    <Screen footer={<Button label={t("common.done")} onPress={goBack} />}>
      <Message
        tone={others.length === 0 ? "good" : "caution"}
        text={t("loans.renewedSome", { number: renewed.length, total: results.length })}
      />
      {[...others, ...renewed].map(({ loan, outcome }) => {
        const sendAgain = outcome.ok ? undefined : outcome.retry;
        return (
          <TitleCard
            key={loan.id}
            of={loan}
            chips={[chipOf(outcome)]}
            footer={
              sendAgain && (
                <Button
                  variant="outlined"
                  label={t("common.retry")}
                  action={action}
                  onPress={() => onRetry(loan, sendAgain)}
                />
              )
            }
          >
            {!outcome.ok && <AppText bold>{outcome.message}</AppText>}
            {!sendAgain && <AppText>{due(outcome.ok ? outcome.answer : loan)}</AppText>}
          </TitleCard>
        );
      })}
    </Screen>
  );
}
