import type { User } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { ModalCard } from "../../../components/overlays/ModalCard";
import { useAction } from "../../../hooks/useAction";
import { useFormat } from "../../../hooks/useFormat";
import { deskApi } from "../../../services/desk";
import { Secret } from "../Secret";

export function ResetCodeButton({ user: { id, email } }: { user: User }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [issued, setIssued] = useState<{ code: string; expiresAt: string }>();
  const issue = useAction(deskApi.endpoints.issueResetCode, { onSuccess: setIssued });
  const close = () => setIssued(undefined);
  return (
    <>
      <Button
        variant="outlined"
        icon="lock-reset"
        label={t("desk.reset.issue")}
        action={issue}
        onPress={() => issue.run({ params: { id } })}
      />
      {issued && (
        <ModalCard title={t("account.resetCode")} onClose={close}>
          <Secret
            value={issued.code}
            help={t("desk.reset.help", { email, time: format.dateTime(issued.expiresAt) })}
            onDone={close}
          />
        </ModalCard>
      )}
    </>
  );
}
