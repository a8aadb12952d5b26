import { RecordScreen } from "../../components/forms/RecordScreen";
import { useParams } from "../../routes/navigation";
import { conditionsApi } from "../../services/conditions";
import { AreaForm } from "./AreaForm";

export function EditAreaScreen() {
  return (
    <RecordScreen query={conditionsApi.useAreasQuery()} id={useParams<"EditArea">()?.id}>
      {(area) => <AreaForm area={area} />}
    </RecordScreen>
  );
}
