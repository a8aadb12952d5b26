import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { resultsOf } from "../../../components/frames/query";
import { QueryList } from "../../../components/frames/QueryList";
import { useOffline } from "../../../hooks/useOffline";
import { deskApi } from "../../../services/desk";
import { IssueTokenModal } from "./IssueTokenModal";
import { MachineTokenCard } from "./MachineTokenCard";

export function MachineTokensScreen() {
  const { t } = useTranslation();
  const offline = useOffline();
  const [issuing, setIssuing] = useState(false);
  return (
    <>
      <QueryList
        query={deskApi.useMachineTokensQuery()}
        rowsOf={resultsOf}
        keyOf={({ id }) => id}
        renderRow={(machine) => <MachineTokenCard key={machine.id} machine={machine} />}
        empty={{ icon: "vpn-key", title: t("desk.tokens.none"), text: t("desk.tokens.help") }}
        pinned={
          <Button
            icon="add"
            label={t("desk.tokens.new")}
            disabled={offline}
            onPress={() => setIssuing(true)}
          />
        }
      />
      {issuing && <IssueTokenModal onClose={() => setIssuing(false)} />}
    </>
  );
}
