import type { Loan } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { RowGroup } from "../../components/cards/RowGroup";
import { CheckRow } from "../../components/fields/CheckRow";
import { Screen } from "../../components/frames/Screen";
import { EmptyState } from "../../components/status/EmptyState";
import { AppText } from "../../components/text/AppText";
import type { ActionState } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useHome } from "../../hooks/useHome";
import { useNow } from "../../hooks/useNow";
import { isDueWithinAWeek } from "./loanTimes";
import { useRenewalPreview } from "./useRenewalPreview";

interface Props {
  action: ActionState;
  onRenew: (loans: Loan[]) => void;
}

export function RenewalChoice({ action, onRenew }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { loans, settings } = useHome();
  const previewOf = useRenewalPreview();
  const [ticked, setTicked] = useState<Record<string, boolean>>({});
  const isChosen = (loan: Loan) => ticked[loan.id] ?? isDueWithinAWeek(loan, now, settings);
  const chosen = loans.filter(isChosen);

  function renew() {
    // Or each tick would vanish as its loan's new date arrives.
    setTicked(Object.fromEntries(loans.map((loan) => [loan.id, isChosen(loan)])));
    onRenew(chosen);
  }

  if (loans.length === 0) return <EmptyState icon="library-books" title={t("loans.empty")} />;
  return (
    <Screen
      footer={
        <Button
          icon="autorenew"
          label={
            chosen.length > 0 ? t("loans.renewChosen", { count: chosen.length }) : t("loans.renew")
          }
          action={action}
          disabled={chosen.length === 0}
          onPress={renew}
        />
      }
    >
      <AppText tone="muted">{t("loans.renewAllHelp")}</AppText>
      <RowGroup>
        {loans.map((loan) => (
          <CheckRow
            key={loan.id}
            label={loan.title}
            detail={[
              t("loans.due", { when: format.dateTime(loan.dueAt) }),
              ...previewOf(loan),
            ].join("\n")}
            value={isChosen(loan)}
            disabled={action.busy}
            onChange={(value) => setTicked({ ...ticked, [loan.id]: value })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
