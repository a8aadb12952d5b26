import {
  LANDMARKS,
  PIN_KINDS,
  pinFields,
  type Floor,
  type Pin,
  type PinFields,
} from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { FormChoice } from "../../../components/forms/FormChoice";
import { FormNumber } from "../../../components/forms/FormNumber";
import { FormText } from "../../../components/forms/FormText";
import { RecordEditor } from "../../../components/forms/RecordEditor";
import { AppText } from "../../../components/text/AppText";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { floorsApi } from "../../../services/floors";
import { PlanView } from "../plan/PlanView";
import type { Point } from "../plan/viewport";
import { ShelfRanges } from "./ShelfRanges";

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
  const onThisPlan = pinFields
    .extend({ x: x.max(floor.width), y: y.max(floor.height) })
    .transform((fields) => ({ ...fields, floorId: floor.id }));
  const form = useSchemaForm(onThisPlan, pin ?? blankOn(floor));
  const typed = form.watch();
  const { createPin, replacePin, removePin } = floorsApi.endpoints;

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
    <RecordEditor
      form={form}
      saved={pin && { id: pin.id, name: pin.label }}
      add={createPin}
      change={replacePin}
      remove={removePin}
      consequence={t("floors.deletePinHelp")}
      stayWhenAdded={typed.kind === "shelf"}
      related={pin?.kind === "shelf" && <ShelfRanges pinId={pin.id} />}
    >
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
    </RecordEditor>
  );
}
