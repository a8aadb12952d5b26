import { areaFields, type Area } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { FormText } from "../../components/forms/FormText";
import { ActionMessage } from "../../components/status/ActionMessage";
import { Fact } from "../../components/text/Fact";
import { useAction } from "../../hooks/useAction";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { conditionsApi } from "../../services/conditions";
import { DeleteButton } from "../floors/editor/DeleteButton";
import { useEditorExits } from "../floors/editor/useEditorExits";
import { PlaceFields } from "../floors/PlaceFields";

export function AreaForm({ area }: { area?: Area }) {
  const { t } = useTranslation();
  const { name = "", floorId = null, pinId = null } = area ?? {};
  const form = useSchemaForm(areaFields, { name, floorId, pinId });
  const exits = useEditorExits(form.formState.isDirty);
  const create = useAction(conditionsApi.endpoints.createArea, exits.stayOnCreated);
  const replace = useAction(conditionsApi.endpoints.replaceArea, exits.leaveOnSaved);
  const remove = useAction(conditionsApi.endpoints.removeArea, exits.leaveOnDeleted);
  const save = area ? replace : create;
  const submit = form.handleSubmit((body) =>
    area ? replace.run({ params: { id: area.id }, body }) : create.run({ body }),
  );
  return (
    <>
      <FormText form={form} name="name" label={t("conditions.name")} />
      <PlaceFields form={form} />
      <Fact label={t("conditions.sensorId")} value={area?.id} />
      <ActionMessage action={save} />
      <Button label={t("common.save")} action={save} onPress={submit} />
      {area && (
        <DeleteButton
          label={t("conditions.deleteArea")}
          name={area.name}
          consequence={t("conditions.deleteAreaHelp")}
          id={area.id}
          action={remove}
        />
      )}
    </>
  );
}
