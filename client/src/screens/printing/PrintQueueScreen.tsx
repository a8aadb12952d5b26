import { useTranslation } from "react-i18next";
import { resultsOf } from "../../components/frames/query";
import { QueryList } from "../../components/frames/QueryList";
import { Message } from "../../components/status/Message";
import { printingApi } from "../../services/printing";
import { QueuedJob } from "./QueuedJob";
import { PRINT_POLL_MS } from "./useWatchedJobs";

export function PrintQueueScreen() {
  const { t } = useTranslation();
  const query = printingApi.usePrintQueueInfiniteQuery(undefined, {
    pollingInterval: PRINT_POLL_MS,
    skipPollingIfUnfocused: true,
  });
  const [first] = query.data?.pages ?? [];
  return (
    <QueryList
      query={query}
      rowsOf={resultsOf}
      keyOf={({ id }) => id}
      renderRow={(job) => <QueuedJob key={job.id} job={job} />}
      header={
        first && <Message text={t(first.automatic ? "printing.automatic" : "printing.byHand")} />
      }
      empty={{ icon: "print", title: t("printing.queueEmpty") }}
    />
  );
}
