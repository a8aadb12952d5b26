import { messageCalls } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Section } from "../../components/cards/Section";
import { FormText } from "../../components/forms/FormText";
import { showToast } from "../../components/overlays/toast";
import { ActionMessage } from "../../components/status/ActionMessage";
import { useAction } from "../../hooks/useAction";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { messagesApi } from "../../services/messages";

export function MessageForm() {
  const { t } = useTranslation();
  const form = useSchemaForm(messageCalls.send.body, { body: "" });
  useLeaveGuard(form.formState.isDirty);
  const send = useAction(messagesApi.endpoints.sendMessage, {
    inline: true,
    onSuccess() {
      form.reset();
      showToast(t("messages.sent"));
    },
  });
  return (
    <Section title={t("messages.messages")}>
      <FormText form={form} name="body" label={t("messages.yourMessage")} multiline />
      <ActionMessage action={send} />
      <Button
        label={t("messages.send")}
        icon="send"
        action={send}
        onPress={form.handleSubmit((body) => send.run({ body }))}
      />
    </Section>
  );
}
