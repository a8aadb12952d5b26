import { RecordScreen } from "../../../components/forms/RecordScreen";
import { useParams } from "../../../routes/navigation";
import { floorsApi } from "../../../services/floors";
import { FloorForm } from "./FloorForm";

export function EditFloorScreen() {
  return (
    <RecordScreen query={floorsApi.useFloorsQuery()} id={useParams<"EditFloor">()?.id}>
      {(floor, all) => <FloorForm floor={floor} nextLevel={(all.at(-1)?.level ?? -1) + 1} />}
    </RecordScreen>
  );
}
