import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { resultsOf } from "../../../components/frames/query";
import { QueryList } from "../../../components/frames/QueryList";
import { AppText } from "../../../components/text/AppText";
import { deskApi } from "../../../services/desk";
import { TaskCard } from "./TaskCard";

const LISTS = {
  HoldTasks: "hold_shelf",
  ReshelveTasks: "reshelve",
  DropPointTasks: "drop_point",
} as const;

export function TaskListScreen() {
  const { t } = useTranslation();
  const list = LISTS[useRoute().name as keyof typeof LISTS];
  return (
    <QueryList
      width="wide"
      query={deskApi.useDeskTasksInfiniteQuery({ query: { list } })}
      rowsOf={resultsOf}
      keyOf={({ id }) => id}
      renderRow={(task) => <TaskCard key={task.id} task={task} />}
      header={<AppText tone="muted">{t(`desk.tasks.help.${list}`)}</AppText>}
      empty={{ icon: "task-alt", title: t("desk.tasks.none") }}
    />
  );
}
