import { REQUEST_STATUSES, REQUEST_STEPS, type RequestStatus } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { ButtonRow } from "../../components/buttons/ButtonRow";
import { Strip } from "../../components/fields/Strip";
import { resultsOf } from "../../components/frames/query";
import { QueryList } from "../../components/frames/QueryList";
import { useOffline } from "../../hooks/useOffline";
import { requestsApi } from "../../services/requests";
import { DecisionModal, type Decision } from "./DecisionModal";
import { RequestCard } from "./RequestCard";

export function RequestQueueScreen() {
  const { t } = useTranslation();
  const offline = useOffline();
  const [shown, setShown] = useState<RequestStatus>("submitted");
  const [decision, setDecision] = useState<Decision>();
  return (
    <>
      <QueryList
        query={requestsApi.useRequestQueueInfiniteQuery({ query: { status: shown } })}
        rowsOf={resultsOf}
        keyOf={({ id }) => id}
        pinned={
          <Strip
            label={t("requests.queue")}
            options={REQUEST_STATUSES.map((value) => ({
              value,
              label: t(`requests.status.${value}`),
            }))}
            value={shown}
            onChange={setShown}
          />
        }
        renderRow={(request) => {
          const buttons = REQUEST_STEPS[request.status].map((status) => (
            <Button
              key={status}
              label={t(`requests.decide.${status}`)}
              variant={status === "rejected" ? "outlined" : "filled"}
              disabled={offline}
              onPress={() => setDecision({ request, status })}
            />
          ));
          const footer = buttons.length > 0 && <ButtonRow>{buttons}</ButtonRow>;
          return <RequestCard request={request} footer={footer} />;
        }}
        empty={{ icon: "rule", title: t("requests.queueEmpty") }}
      />
      {decision && <DecisionModal {...decision} onClose={() => setDecision(undefined)} />}
    </>
  );
}
