import { floorFields, type Floor } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { FormNumber } from "../../../components/forms/FormNumber";
import { FormText } from "../../../components/forms/FormText";
import { RecordEditor } from "../../../components/forms/RecordEditor";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { floorsApi } from "../../../services/floors";
import { FloorContents } from "./FloorContents";

export function FloorForm({ floor, nextLevel }: { floor?: Floor; nextLevel: number }) {
  const { t } = useTranslation();
  const { name = "", level = nextLevel, widthMetres = null } = floor ?? {};
  const form = useSchemaForm(floorFields, { name, level, widthMetres });
  const { createFloor, replaceFloor, removeFloor } = floorsApi.endpoints;
  return (
    <RecordEditor
      form={form}
      saved={floor}
      add={createFloor}
      change={replaceFloor}
      remove={removeFloor}
      consequence={t("floors.deleteFloorHelp")}
      stayWhenAdded
      related={floor && <FloorContents floor={floor} />}
    >
      <FormText form={form} name="name" label={t("floors.name")} />
      <FormNumber
        form={form}
        name="level"
        label={t("floors.level")}
        hint={t("floors.levelHint")}
        inputMode="text"
      />
      <FormNumber
        form={form}
        name="widthMetres"
        label={t("floors.widthMetres")}
        hint={t("floors.widthMetresHint")}
        inputMode="decimal"
      />
    </RecordEditor>
  );
}
