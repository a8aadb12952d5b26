import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { QueryList } from "../../components/frames/QueryList";
import { resultsOf } from "../../components/frames/query";
import { useAppNavigation } from "../../routes/navigation";
import { eventsApi } from "../../services/events";
import { EventCard } from "./EventCard";

/** The coming events. Reached from the Staff tab, each opens its editor instead. */
export function EventsScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const managing = useRoute().name === "ManageEvents";
  return (
    <QueryList
      query={eventsApi.useEventsInfiniteQuery()}
      rowsOf={resultsOf}
      keyOf={({ id }) => id}
      header={
        managing && (
          <Button label={t("events.add")} icon="add" onPress={() => navigate("EditEvent")} />
        )
      }
      renderRow={(event) => (
        <EventCard
          event={event}
          onPress={() => navigate(managing ? "EditEvent" : "Event", { id: event.id })}
        />
      )}
      empty={{
        icon: "event",
        title: t("events.none"),
        text: managing ? undefined : t("events.noneText"),
      }}
    />
  );
}
