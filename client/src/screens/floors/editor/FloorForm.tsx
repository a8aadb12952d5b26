import { floorFields, type Floor } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { FormNumber } from "../../../components/forms/FormNumber";
import { FormText } from "../../../components/forms/FormText";
import { ActionMessage } from "../../../components/status/ActionMessage";
import { useAction } from "../../../hooks/useAction";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { floorsApi } from "../../../services/floors";
import { DeleteButton } from "./DeleteButton";
import { FloorContents } from "./FloorContents";
import { useEditorExits } from "./useEditorExits";

export function FloorForm({ floor, nextLevel }: { floor?: Floor; nextLevel: number }) {
  const { t } = useTranslation();
  const { name = "", level = nextLevel, widthMetres = null } = floor ?? {};
  const form = useSchemaForm(floorFields, { name, level, widthMetres });
  const exits = useEditorExits(form.formState.isDirty);
  const create = useAction(floorsApi.endpoints.createFloor, exits.stayOnCreated);
  const replace = useAction(floorsApi.endpoints.replaceFloor, exits.leaveOnSaved);
  const remove = useAction(floorsApi.endpoints.removeFloor, exits.leaveOnDeleted);
  const save = floor ? replace : create;
  const submit = form.handleSubmit((body) =>
    floor ? replace.run({ params: { id: floor.id }, body }) : create.run({ body }),
  );
  return (
    <>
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
      <ActionMessage action={save} />
      <Button label={t("common.save")} action={save} onPress={submit} />
      {floor && (
        <>
          <FloorContents floor={floor} />
          <DeleteButton
            label={t("floors.deleteFloor")}
            id={floor.id}
            name={floor.name}
            consequence={t("floors.deleteFloorHelp")}
            action={remove}
          />
        </>
      )}
    </>
  );
}
