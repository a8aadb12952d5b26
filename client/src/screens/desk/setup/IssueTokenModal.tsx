import { MACHINE_ROLES, machineTokenCalls } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { FormChoice } from "../../../components/forms/FormChoice";
import { FormText } from "../../../components/forms/FormText";
import { ModalCard } from "../../../components/overlays/ModalCard";
import { ActionMessage } from "../../../components/status/ActionMessage";
import { useAction } from "../../../hooks/useAction";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { deskApi } from "../../../services/desk";
import { Secret } from "../Secret";

export function IssueTokenModal({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(machineTokenCalls.issue.body, { name: "", role: "drop_point" });
  const [issued, setIssued] = useState<{ token: string }>();
  const issue = useAction(deskApi.endpoints.issueMachineToken, {
    inline: true,
    onSuccess: setIssued,
  });
  const submit = form.handleSubmit((body) => issue.run({ body }));

  return (
    <ModalCard title={t("desk.tokens.new")} onClose={onClose}>
      {issued ? (
        <Secret value={issued.token} help={t("desk.tokens.once")} onDone={onClose} />
      ) : (
        <>
          <FormText
            autoFocus
            form={form}
            name="name"
            label={t("desk.tokens.name")}
            hint={t("desk.tokens.nameHint")}
          />
          <FormChoice
            form={form}
            name="role"
            label={t("desk.tokens.role")}
            options={MACHINE_ROLES.map((value) => ({
              value,
              label: t(`desk.activity.by.${value}`),
              detail: t(`desk.tokens.may.${value}`),
            }))}
          />
          <ActionMessage action={issue} />
          <Button label={t("desk.tokens.issue")} action={issue} onPress={submit} />
        </>
      )}
    </ModalCard>
  );
}
