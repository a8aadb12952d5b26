import { spotsOf, type Floor } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { RowGroup } from "../../components/cards/RowGroup";
import { SearchField } from "../../components/fields/SearchField";
import { Strip } from "../../components/fields/Strip";
import { EmptyState } from "../../components/status/EmptyState";
import { DirectionsCard } from "./DirectionsCard";
import { byLabel, pinRow } from "./pinLooks";
import { PlaceResults } from "./PlaceResults";
import { PlanView } from "./plan/PlanView";

/** Search, floor selector, plan and directions. */
export function Wayfinder({ floors, firstGoalId }: { floors: Floor[]; firstGoalId?: string }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [goalId, setGoalId] = useState(firstGoalId);
  const [floorId, setFloorId] = useState<string>();

  const spots = spotsOf(floors);
  const goal = spots.find(({ pin }) => pin.id === goalId);
  const floor =
    floors.find(({ id }) => id === floorId) ??
    goal?.floor ??
    spots.find(({ pin }) => pin.kind === "entrance")?.floor ??
    floors[0];
  if (!floor)
    return <EmptyState icon="map" title={t("floors.empty")} text={t("floors.emptyHelp")} />;

  function choose(pinId: string | undefined, onFloorId: string) {
    Keyboard.dismiss();
    setTyped("");
    setGoalId(pinId);
    setFloorId(onFloorId);
  }

  return (
    <>
      <SearchField label={t("floors.search")} value={typed} onChangeText={setTyped} />
      {typed.trim() ? (
        <PlaceResults
          spots={spots}
          typed={typed}
          onChoose={({ pin }) => choose(pin.id, pin.floorId)}
        />
      ) : (
        <>
          <Strip
            label={t("floors.floor")}
            options={floors.map(({ id, name }) => ({ value: id, label: name }))}
            value={floor.id}
            onChange={setFloorId}
          />
          <PlanView
            key={floor.id}
            floor={floor}
            chosenId={goalId}
            onTap={(_, pin) => pin && choose(pin.id, floor.id)}
          />
          {goal ? (
            <DirectionsCard
              goal={goal}
              floors={floors}
              onClose={() => choose(undefined, floor.id)}
            />
          ) : (
            <RowGroup
              title={t("floors.placesOn")}
              rows={byLabel(floor.pins).map((pin) => pinRow(pin, () => choose(pin.id, floor.id)))}
            />
          )}
        </>
      )}
    </>
  );
}
