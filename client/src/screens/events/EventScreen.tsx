import { useTranslation } from "react-i18next";
import { Screen } from "../../components/frames/Screen";
import { AppText } from "../../components/text/AppText";
import { useNow } from "../../hooks/useNow";
import { useParams } from "../../routes/navigation";
import { eventsApi } from "../../services/events";
import { EventCard } from "./EventCard";
import { EventSeats } from "./EventSeats";

export function EventScreen() {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Screen query={eventsApi.useEventQuery({ params: useParams<"Event">() })}>
      {(event) => (
        <>
          <EventCard event={event} />
          {event.description ? <AppText>{event.description}</AppText> : null}
          {Date.parse(event.end) <= now ? (
            <AppText bold>{t("refusals.event_over")}</AppText>
          ) : (
            !event.cancelled && <EventSeats event={event} />
          )}
        </>
      )}
    </Screen>
  );
}
