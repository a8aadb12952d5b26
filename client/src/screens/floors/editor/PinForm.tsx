import {
  LANDMARKS,
  PIN_KINDS,
  pinFields,
  type Floor,
  type Pin,
  type PinFields,
} from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { FormChoice } from "../../../components/forms/FormChoice";
import { FormNumber } from "../../../components/forms/FormNumber";
import { FormText } from "../../../components/forms/FormText";
import { ActionMessage } from "../../../components/status/ActionMessage";
import { AppText } from "../../../components/text/AppText";
import { useAction } from "../../../hooks/useAction";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { floorsApi } from "../../../services/floors";
import { PlanView } from "../plan/PlanView";
import type { Point } from "../plan/viewport";
import { DeleteButton } from "./DeleteButton";
import { ShelfRanges } from "./ShelfRanges";
import { useEditorExits } from "./useEditorExits";

const DRAFT_ID = "draft";

const blankOn = ({ width, height }: Floor): PinFields => ({
  label: "",
  kind: "room",
  landmark: null,
  x: Math.round(width / 2),
  y: Math.round(height / 2),
});

export function PinForm({ floor, pin }: { floor: Floor; pin?: Pin }) {
  const { t } = useTranslation();
  const { x, y } = pinFields.shape;
  const onThisPlan = pinFields.extend({ x: x.max(floor.width), y: y.max(floor.height) });
  const form = useSchemaForm(onThisPlan, pin ?? blankOn(floor));
  const typed = form.watch();

  const exits = useEditorExits(form.formState.isDirty);
  const afterSave = typed.kind === "shelf" ? exits.stayOnCreated : exits.leaveOnSaved;
  const create = useAction(floorsApi.endpoints.createPin, afterSave);
  const replace = useAction(floorsApi.endpoints.replacePin, exits.leaveOnSaved);
  const remove = useAction(floorsApi.endpoints.removePin, exits.leaveOnDeleted);
  const save = pin ? replace : create;
  const submit = form.handleSubmit((body) =>
    pin
      ? replace.run({ params: { id: pin.id }, body })
      : create.run({ body: { ...body, floorId: floor.id } }),
  );

  const isService = typed.kind === "service";
  const draft: Pin = {
    ...typed,
    id: DRAFT_ID,
    floorId: floor.id,
    landmark: (isService && typed.landmark) || null,
    x: typed.x || 0,
    y: typed.y || 0,
  };
  const pins = [...floor.pins.filter(({ id }) => id !== pin?.id), draft];

  function place(point: Point) {
    for (const axis of ["x", "y"] as const)
      form.setValue(axis, point[axis], { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <FormText form={form} name="label" label={t("floors.label")} />
      <FormChoice
        chips
        form={form}
        name="kind"
        label={t("floors.kind")}
        options={PIN_KINDS.map((value) => ({ value, label: t(`floors.kinds.${value}`) }))}
      />
      {isService && (
        <FormChoice
          chips
          form={form}
          name="landmark"
          label={t("floors.landmark")}
          options={[
            { value: null, label: t("floors.none") },
            ...LANDMARKS.map((value) => ({ value, label: t(`floors.landmarks.${value}`) })),
          ]}
        />
      )}
      <AppText tone="muted">{t("floors.placeHint")}</AppText>
      <PlanView floor={{ ...floor, pins }} chosenId={DRAFT_ID} onTap={place} />
      <FormNumber form={form} name="x" label={t("floors.x")} />
      <FormNumber form={form} name="y" label={t("floors.y")} />
      <ActionMessage action={save} />
      <Button label={t("common.save")} action={save} onPress={submit} />
      {pin?.kind === "shelf" && <ShelfRanges pinId={pin.id} />}
      {pin && (
        <DeleteButton
          label={t("floors.deletePin")}
          id={pin.id}
          name={pin.label}
          consequence={t("floors.deletePinHelp")}
          action={remove}
        />
      )}
    </>
  );
}
