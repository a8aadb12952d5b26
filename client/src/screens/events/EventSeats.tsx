import type { LibraryEvent } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { ConfirmButton } from "../../components/buttons/ConfirmButton";
import { Figure } from "../../components/text/Figure";
import { useAction } from "../../hooks/useAction";
import { eventsApi } from "../../services/events";
import { seatsLeft } from "./seats";

/** The seats that are left, and the way to take or give up one. */
export function EventSeats({ event }: { event: LibraryEvent }) {
  const { t } = useTranslation();
  const join = useAction(eventsApi.endpoints.joinEvent);
  const leave = useAction(eventsApi.endpoints.leaveEvent);
  const input = { params: { id: event.id } };
  const count = seatsLeft(event);
  return (
    <>
      <Figure value={count} label={t("events.seatsLeft", { count })} />
      {event.ownStatus === "registered" || event.ownStatus === "waitlisted" ? (
        <ConfirmButton
          label={t("events.leave")}
          action={leave}
          question={{ title: t("events.leaveTitle"), cancelLabel: t("consultations.keep") }}
          onConfirm={() => leave.run(input)}
        />
      ) : (
        <Button
          label={t(count > 0 ? "events.register" : "events.joinWaitlist")}
          action={join}
          onPress={() => join.run(input)}
        />
      )}
    </>
  );
}
