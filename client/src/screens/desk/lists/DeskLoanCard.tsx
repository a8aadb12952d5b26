import type { Loan, PatronBrief } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { showToast } from "../../../components/overlays/toast";
import { ActionMessage } from "../../../components/status/ActionMessage";
import { useAction } from "../../../hooks/useAction";
import { useFormat } from "../../../hooks/useFormat";
import { deskApi } from "../../../services/desk";
import { useRenewalQuestion } from "../../loans/useRenewalQuestion";
import { useCheckIn } from "../checkIn/useCheckIn";
import { DeskCard } from "../DeskCard";
import { OverrideButton } from "../OverrideButton";
import { useDeskFailureText } from "../useDeskFailureText";
import { WriteOffButton } from "./WriteOffButton";

export function DeskLoanCard({ loan }: { loan: Loan & { patron?: PatronBrief } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const textOf = useDeskFailureText();
  const shouldRenew = useRenewalQuestion();
  const checkIn = useCheckIn();
  const renew = useAction(deskApi.endpoints.renewAtDesk, {
    inline: true,
    onSuccess: ({ title, dueAt }) =>
      showToast(t("desk.loan.renewed", { title, time: format.dateTime(dueAt) })),
  });
  const { id, copyBarcode: barcode, overdue, returnRequestedAt } = loan;
  const time = format.dateTime(loan.dueAt);

  return (
    <DeskCard
      title={loan.title}
      barcode={barcode}
      detail={loan.volume}
      patron={loan.patron}
      chips={[
        overdue
          ? { label: t("desk.loan.wasDue", { time }), tone: "bad" }
          : { label: t("desk.loan.due", { time }) },
      ]}
      note={
        returnRequestedAt
          ? t("desk.loan.returnRequested", { time: format.dateTime(returnRequestedAt) })
          : t("desk.loan.renewalsLeft", { count: loan.renewal.left })
      }
      actions={
        <>
          {returnRequestedAt ? (
            <Button
              variant="outlined"
              label={t("desk.checkIn.title")}
              action={checkIn}
              onPress={() => checkIn.run({ body: { barcode } })}
            />
          ) : (
            <Button
              variant="outlined"
              label={t("desk.loan.renew")}
              action={renew}
              onPress={async () =>
                (await shouldRenew([loan])) && renew.run({ params: { id }, body: {} })
              }
            />
          )}
          <WriteOffButton loan={loan} />
        </>
      }
    >
      <ActionMessage action={{ ...renew, message: renew.failure && textOf(renew.failure) }} />
      <OverrideButton
        failure={renew.failure}
        label={t("desk.override.renew")}
        onOverride={(overrideReason) => renew.run({ params: { id }, body: { overrideReason } })}
      />
    </DeskCard>
  );
}
