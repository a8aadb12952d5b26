import { useTranslation } from "react-i18next";
import { resultsOf } from "../../../components/frames/query";
import { QueryList } from "../../../components/frames/QueryList";
import { deskApi } from "../../../services/desk";
import { ActivityCard } from "./ActivityCard";

export function ActivityScreen() {
  const { t } = useTranslation();
  return (
    <QueryList
      width="wide"
      query={deskApi.useDeskActivityInfiniteQuery()}
      rowsOf={resultsOf}
      keyOf={({ id }) => id}
      renderRow={(activity) => <ActivityCard activity={activity} />}
      empty={{
        icon: "history",
        title: t("desk.empty.activity.title"),
        text: t("desk.empty.activity.text"),
      }}
    />
  );
}
