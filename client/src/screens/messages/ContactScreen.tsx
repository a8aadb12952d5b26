import { useTranslation } from "react-i18next";
import { resultsOf } from "../../components/frames/query";
import { QueryList } from "../../components/frames/QueryList";
import { Chip } from "../../components/status/Chip";
import { messagesApi } from "../../services/messages";
import { ContactDetails } from "./ContactDetails";
import { Exchange } from "./Exchange";
import { MessageForm } from "./MessageForm";

export function ContactScreen() {
  const { t } = useTranslation();
  return (
    <QueryList
      query={messagesApi.useOwnMessagesInfiniteQuery()}
      rowsOf={resultsOf}
      keyOf={({ id }) => id}
      header={
        <>
          <ContactDetails />
          <MessageForm />
        </>
      }
      renderRow={(message) => (
        <Exchange message={message} unanswered={<Chip label={t("messages.awaiting")} />} />
      )}
      empty={{ icon: "forum", title: t("messages.none"), text: t("messages.noneText") }}
    />
  );
}
