import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Screen } from "../../components/frames/Screen";
import { confirm } from "../../components/overlays/confirm";
import { AppText } from "../../components/text/AppText";
import { Figure } from "../../components/text/Figure";
import { useAction } from "../../hooks/useAction";
import { useNow } from "../../hooks/useNow";
import { useParams } from "../../routes/navigation";
import { eventsApi } from "../../services/events";
import { EventCard } from "./EventCard";
import { seatsLeft } from "./seats";

export function EventScreen() {
  const { t } = useTranslation();
  const params = useParams<"Event">();
  const now = useNow();
  const join = useAction(eventsApi.endpoints.joinEvent);
  const leave = useAction(eventsApi.endpoints.leaveEvent);

  async function askToLeave() {
    const labels = { confirmLabel: t("events.leave"), cancelLabel: t("consultations.keep") };
    if (await confirm({ title: t("events.leaveTitle"), ...labels })) await leave.run({ params });
  }
  return (
    <Screen query={eventsApi.useEventQuery({ params })}>
      {(event) => (
        <>
          <EventCard event={event} />
          {event.description ? <AppText>{event.description}</AppText> : null}
          {Date.parse(event.end) <= now && <AppText bold>{t("refusals.event_over")}</AppText>}
          {!event.cancelled && Date.parse(event.end) > now && (
            <>
              <Figure
                value={seatsLeft(event)}
                label={t("events.seatsLeft", { count: seatsLeft(event) })}
              />
              {event.ownStatus === "registered" || event.ownStatus === "waitlisted" ? (
                <Button
                  variant="outlined"
                  label={t("events.leave")}
                  action={leave}
                  onPress={askToLeave}
                />
              ) : (
                <Button
                  label={t(seatsLeft(event) > 0 ? "events.register" : "events.joinWaitlist")}
                  action={join}
                  onPress={() => join.run({ params })}
                />
              )}
            </>
          )}
        </>
      )}
    </Screen>
  );
}
