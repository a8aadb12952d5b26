import { eventFields, type LibraryEvent } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/cards/RowGroup";
import { FormNumber } from "../../components/forms/FormNumber";
import { FormText } from "../../components/forms/FormText";
import { PeriodFields } from "../../components/forms/PeriodFields";
import { EMPTY_PERIOD, typedPeriod, withPeriod } from "../../components/forms/period";
import { RecordEditor } from "../../components/forms/RecordEditor";
import { useFormat } from "../../hooks/useFormat";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useAppNavigation } from "../../routes/navigation";
import { eventsApi } from "../../services/events";

export function EventForm({ event }: { event?: LibraryEvent }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const { title = "", description = "", location = "", capacity = 20 } = event ?? {};
  const schema = withPeriod(eventFields.omit({ start: true, end: true }), format);
  const form = useSchemaForm(schema, {
    title,
    description,
    location,
    capacity,
    ...(event ? typedPeriod(event, format) : EMPTY_PERIOD),
  });
  const { addEvent, changeEvent, cancelEvent } = eventsApi.endpoints;
  return (
    <RecordEditor
      form={form}
      saved={event && { id: event.id, name: title }}
      consequence={t("events.deleteTells")}
      add={addEvent}
      change={changeEvent}
      remove={cancelEvent}
    >
      {event && (
        <RowGroup
          rows={[
            {
              label: t("events.whoIsComing"),
              icon: "groups",
              detail: t("events.counts", {
                registered: event.registeredCount,
                waiting: event.waitlistedCount,
              }),
              onPress: () => navigate("EventGuests", { id: event.id }),
            },
          ]}
        />
      )}
      <FormText form={form} name="title" label={t("events.name")} />
      <FormText form={form} name="description" label={t("events.description")} multiline />
      <FormText form={form} name="location" label={t("events.location")} />
      <FormNumber form={form} name="capacity" label={t("bookings.capacity")} />
      <PeriodFields form={form} severalDays />
    </RecordEditor>
  );
}
