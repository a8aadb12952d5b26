import { messageCalls, type InboxMessage } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { FormText } from "../../components/forms/FormText";
import { ModalCard } from "../../components/overlays/ModalCard";
import { showToast } from "../../components/overlays/toast";
import { ActionMessage } from "../../components/status/ActionMessage";
import { nameAndEmail } from "../../components/text/wording";
import { useAction } from "../../hooks/useAction";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { messagesApi } from "../../services/messages";
import { Bubble } from "./Bubble";

interface Props {
  message: InboxMessage;
  draft: string;
  /** Receives what was typed and not sent. */
  onClose: (draft: string) => void;
}

export function ReplyModal({ message, draft, onClose }: Props) {
  const { t } = useTranslation();
  const form = useSchemaForm(messageCalls.reply.body, { reply: draft });
  const reply = useAction(messagesApi.endpoints.replyToMessage, {
    inline: true,
    onSuccess() {
      showToast(t("messages.replied"));
      onClose("");
    },
  });
  return (
    <ModalCard title={t("messages.reply")} onClose={() => onClose(form.getValues("reply"))}>
      <Bubble text={message.body} caption={nameAndEmail(message.patron)} own={false} />
      <FormText form={form} name="reply" label={t("messages.yourReply")} multiline autoFocus />
      <ActionMessage action={reply} />
      <Button
        label={t("messages.sendReply")}
        action={reply}
        onPress={form.handleSubmit((body) => reply.run({ params: { id: message.id }, body }))}
      />
    </ModalCard>
  );
}
