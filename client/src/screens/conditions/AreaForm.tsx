import { areaFields, type Area } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { FormText } from "../../components/forms/FormText";
import { RecordEditor } from "../../components/forms/RecordEditor";
import { Fact } from "../../components/text/Fact";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { conditionsApi } from "../../services/conditions";
import { PlaceFields } from "../floors/PlaceFields";

export function AreaForm({ area }: { area?: Area }) {
  const { t } = useTranslation();
  const { name = "", floorId = null, pinId = null } = area ?? {};
  const form = useSchemaForm(areaFields, { name, floorId, pinId });
  const { createArea, replaceArea, removeArea } = conditionsApi.endpoints;
  return (
    <RecordEditor
      form={form}
      saved={area}
      add={createArea}
      change={replaceArea}
      remove={removeArea}
      consequence={t("conditions.deleteAreaHelp")}
      stayWhenAdded
    >
      <FormText form={form} name="name" label={t("conditions.name")} />
      <PlaceFields form={form} />
      <Fact label={t("conditions.sensorId")} value={area?.id} />
    </RecordEditor>
  );
}
