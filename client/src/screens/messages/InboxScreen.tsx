import { INBOX_FOLDERS, type InboxMessage, type InboxQuery } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Strip } from "../../components/fields/Strip";
import { resultsOf } from "../../components/frames/query";
import { QueryList } from "../../components/frames/QueryList";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useOffline } from "../../hooks/useOffline";
import { messagesApi } from "../../services/messages";
import { Exchange } from "./Exchange";
import { ReplyModal } from "./ReplyModal";

export function InboxScreen() {
  const { t } = useTranslation();
  const offline = useOffline();
  const [folder, setFolder] = useState<InboxQuery["folder"]>("waiting");
  const [answering, setAnswering] = useState<InboxMessage>();
  const [drafts, setDrafts] = useState<Record<string, string>>({});
  useLeaveGuard(Object.values(drafts).some(Boolean));
  return (
    <>
      <QueryList
        query={messagesApi.useInboxInfiniteQuery({ query: { folder } })}
        rowsOf={resultsOf}
        keyOf={({ id }) => id}
        pinned={
          <Strip
            label={t("messages.inbox")}
            options={INBOX_FOLDERS.map((value) => ({
              value,
              label: t(`messages.folder.${value}`),
            }))}
            value={folder}
            onChange={setFolder}
          />
        }
        renderRow={(message) => (
          <Exchange
            message={message}
            unanswered={
              <Button
                label={t("messages.reply")}
                icon="reply"
                variant="outlined"
                disabled={offline}
                onPress={() => setAnswering(message)}
              />
            }
          />
        )}
        empty={{ icon: "inbox", title: t(`messages.folderEmpty.${folder}`) }}
      />
      {answering && (
        <ReplyModal
          message={answering}
          draft={drafts[answering.id] ?? ""}
          onClose={(draft) => {
            setDrafts({ ...drafts, [answering.id]: draft });
            setAnswering(undefined);
          }}
        />
      )}
    </>
  );
}
