import type { InboxMessage, PatronMessage } from "@library-patron/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { joined, nameAndEmail } from "../../components/text/wording";
import { useFormat } from "../../hooks/useFormat";
import { Bubble } from "./Bubble";

interface Props {
  message: PatronMessage | InboxMessage;
  /** Stands where the reply will be. */
  unanswered: ReactNode;
}

/** A message and its reply, as the patron or, in the inbox, as staff see them. */
export function Exchange({ message, unanswered }: Props) {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const inInbox = "patron" in message;
  const sender = inInbox ? nameAndEmail(message.patron) : t("messages.you");
  const { body, reply, createdAt, repliedAt } = message;
  return (
    <View className="gap-2 pb-2">
      <Bubble text={body} caption={joined(sender, dateTime(createdAt))} own={!inInbox} />
      {reply && repliedAt ? (
        <Bubble
          text={reply}
          caption={joined(t("messages.library"), dateTime(repliedAt))}
          own={inInbox}
        />
      ) : (
        <View className="self-end">{unanswered}</View>
      )}
    </View>
  );
}
