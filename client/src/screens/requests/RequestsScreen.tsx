import { useTranslation } from "react-i18next";
import { Section } from "../../components/cards/Section";
import { resultsOf } from "../../components/frames/query";
import { QueryList } from "../../components/frames/QueryList";
import { useParams } from "../../routes/navigation";
import { requestsApi } from "../../services/requests";
import { RequestCard } from "./RequestCard";
import { RequestForm } from "./RequestForm";

export function RequestsScreen() {
  const { t } = useTranslation();
  const { title = "", isbn = "" } = useParams<"Requests">() ?? {};
  return (
    <QueryList
      query={requestsApi.useOwnRequestsInfiniteQuery()}
      rowsOf={resultsOf}
      keyOf={({ id }) => id}
      renderRow={(request) => <RequestCard request={request} />}
      header={
        <>
          <RequestForm key={title + isbn} sought={{ title, isbn }} />
          <Section title={t("requests.yours")}>{null}</Section>
        </>
      }
      empty={{ icon: "library-add", title: t("requests.none"), text: t("requests.noneText") }}
    />
  );
}
