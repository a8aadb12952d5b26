import { newResource, RESOURCE_KINDS, type Resource } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/cards/RowGroup";
import { FormChoice } from "../../components/forms/FormChoice";
import { FormNumber } from "../../components/forms/FormNumber";
import { FormSwitch } from "../../components/forms/FormSwitch";
import { FormText } from "../../components/forms/FormText";
import { RecordEditor } from "../../components/forms/RecordEditor";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { bookingsApi } from "../../services/bookings";
import { PlaceFields } from "../floors/PlaceFields";
import { ResourceBookings } from "./ResourceBookings";

const BLANK = {
  kind: "room",
  name: "",
  capacity: 1,
  smart: false,
  floorId: null,
  pinId: null,
} as const;

export function ResourceForm({ resource }: { resource?: Resource }) {
  const { t } = useTranslation();
  const form = useSchemaForm(newResource, resource ?? BLANK);
  const kind = form.watch("kind");
  const kinds = RESOURCE_KINDS.map((value) => ({ value, label: t(`bookings.kinds.${value}`) }));
  const { addResource, changeResource, removeResource } = bookingsApi.endpoints;
  return (
    <RecordEditor
      form={form}
      saved={resource}
      consequence={t("events.deleteTells")}
      related={resource && <ResourceBookings id={resource.id} />}
      add={addResource}
      change={changeResource}
      remove={removeResource}
    >
      {!resource && (
        <FormChoice form={form} name="kind" label={t("bookings.kind")} options={kinds} />
      )}
      <FormText form={form} name="name" label={t("bookings.name")} />
      {kind === "room" && (
        <>
          <FormNumber form={form} name="capacity" label={t("bookings.capacity")} />
          <RowGroup>
            <FormSwitch form={form} name="smart" label={t("bookings.smart")} />
          </RowGroup>
        </>
      )}
      <PlaceFields form={form} kinds={[kind]} />
    </RecordEditor>
  );
}
