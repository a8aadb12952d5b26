import { useTranslation } from "react-i18next";
import { resultsOf } from "../../../components/frames/query";
import { QueryList } from "../../../components/frames/QueryList";
import { deskApi } from "../../../services/desk";
import { HoldCard } from "./HoldCard";

export function HoldShelfScreen() {
  const { t } = useTranslation();
  return (
    <QueryList
      width="wide"
      query={deskApi.useDeskHoldsInfiniteQuery()}
      rowsOf={resultsOf}
      keyOf={({ id }) => id}
      renderRow={(hold) => <HoldCard key={hold.id} hold={hold} />}
      empty={{
        icon: "inventory-2",
        title: t("desk.empty.holds.title"),
        text: t("desk.empty.holds.text"),
      }}
    />
  );
}
