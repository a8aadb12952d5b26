import { skipToken } from "@reduxjs/toolkit/query";
import { Screen } from "../../components/frames/Screen";
import { useParams } from "../../routes/navigation";
import { eventsApi } from "../../services/events";
import { EventForm } from "./EventForm";

export function EditEventScreen() {
  const id = useParams<"EditEvent">()?.id;
  const query = eventsApi.useEventQuery(id ? { params: { id } } : skipToken);
  return id ? (
    <Screen query={query}>{(event) => <EventForm event={event} />}</Screen>
  ) : (
    <Screen>
      <EventForm />
    </Screen>
  );
}
