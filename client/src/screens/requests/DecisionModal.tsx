import { requestCalls, type DecisionStatus, type ItemRequest } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { FormText } from "../../components/forms/FormText";
import { ModalCard } from "../../components/overlays/ModalCard";
import { showToast } from "../../components/overlays/toast";
import { ActionMessage } from "../../components/status/ActionMessage";
import { useAction } from "../../hooks/useAction";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { requestsApi } from "../../services/requests";

export interface Decision {
  request: ItemRequest;
  status: DecisionStatus;
}

export function DecisionModal({ request, status, onClose }: Decision & { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(requestCalls.decide.body, {
    status,
    staffNote: request.staffNote ?? "",
  });
  const decide = useAction(requestsApi.endpoints.decideRequest, {
    inline: true,
    onSuccess() {
      showToast(t("requests.decided"));
      onClose();
    },
  });
  return (
    <ModalCard title={request.title} onClose={onClose}>
      <FormText
        form={form}
        name="staffNote"
        label={t("fields.optional", { label: t("requests.noteToPatron") })}
        multiline
        autoFocus
      />
      <ActionMessage action={decide} />
      <Button
        label={t(`requests.decide.${status}`)}
        action={decide}
        onPress={form.handleSubmit((body) => decide.run({ params: { id: request.id }, body }))}
      />
    </ModalCard>
  );
}
