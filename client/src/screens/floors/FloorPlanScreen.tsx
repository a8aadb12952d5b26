import { Screen } from "../../components/frames/Screen";
import { useParams } from "../../routes/navigation";
import { floorsApi } from "../../services/floors";
import { Wayfinder } from "./Wayfinder";

export function FloorPlanScreen() {
  const pinId = useParams<"FloorPlan">()?.pinId;
  return (
    <Screen query={floorsApi.useFloorsQuery()}>
      {({ results }) => <Wayfinder key={pinId} floors={results} firstGoalId={pinId} />}
    </Screen>
  );
}
