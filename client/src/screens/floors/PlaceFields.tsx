import type { PinKind } from "@library-patron/contract";
import type { FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceChips } from "../../components/fields/ChoiceChips";
import { useBoundField, type Binding } from "../../components/forms/useBoundField";
import { QueryView } from "../../components/frames/QueryView";
import { floorsApi } from "../../services/floors";
import { byLabel } from "./pinLooks";

interface Placed extends FieldValues {
  floorId?: string | null;
  pinId?: string | null;
}

/** A form's optional `floorId` and `pinId`, offering pins of the given kinds or else of all. */
export function PlaceFields<Typed extends Placed, Checked>({
  form,
  kinds,
}: Pick<Binding<Typed, Checked>, "form"> & { kinds?: PinKind[] }) {
  const { t } = useTranslation();
  const floor = useBoundField({ form, name: "floorId" as FieldPath<Typed> }).field;
  const pin = useBoundField({ form, name: "pinId" as FieldPath<Typed> }).field;
  const [floorId = null, pinId = null] = [floor.value, pin.value] as Placed["pinId"][];
  const none = { value: null, label: t("floors.none") };

  function chooseFloor(id: string | null) {
    if (id !== floorId) pin.onChange(null);
    floor.onChange(id);
  }

  return (
    <QueryView query={floorsApi.useFloorsQuery()}>
      {({ results: floors }) => {
        const all = floors.find(({ id }) => id === floorId)?.pins ?? [];
        const pins = all.filter(({ id, kind }) => id === pinId || (kinds?.includes(kind) ?? true));
        return (
          <>
            {floors.length > 0 && (
              <ChoiceChips<string | null>
                label={t("floors.floor")}
                options={[none, ...floors.map(({ id, name }) => ({ value: id, label: name }))]}
                value={floorId}
                onChange={chooseFloor}
              />
            )}
            {pins.length > 0 && (
              <ChoiceChips<string | null>
                label={t("floors.pin")}
                options={[none, ...byLabel(pins).map(({ id, label }) => ({ value: id, label }))]}
                value={pinId}
                onChange={pin.onChange}
              />
            )}
          </>
        );
      }}
    </QueryView>
  );
}
