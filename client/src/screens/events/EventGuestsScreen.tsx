import { useTranslation } from "react-i18next";
import { ListCard } from "../../components/cards/ListCard";
import { QueryList } from "../../components/frames/QueryList";
import { resultsOf } from "../../components/frames/query";
import { nameOf } from "../../components/text/wording";
import { useParams } from "../../routes/navigation";
import { eventsApi } from "../../services/events";

export function EventGuestsScreen() {
  const { t } = useTranslation();
  return (
    <QueryList
      query={eventsApi.useEventGuestsInfiniteQuery({
        params: useParams<"EventGuests">(),
        query: {},
      })}
      rowsOf={resultsOf}
      keyOf={({ id }) => id}
      renderRow={({ attendee, status }) => (
        <ListCard
          title={nameOf(attendee)}
          subtitle={attendee.email}
          chips={[
            {
              label: t(`events.status.${status}`),
              tone: status === "registered" ? "good" : "caution",
            },
          ]}
        />
      )}
      empty={{ icon: "groups", title: t("events.nobody") }}
    />
  );
}
