import { RecordScreen } from "../../components/forms/RecordScreen";
import { useParams } from "../../routes/navigation";
import { linksApi } from "../../services/links";
import { EResourceForm } from "./EResourceForm";

export function EditEResourceScreen() {
  return (
    <RecordScreen query={linksApi.useEResourcesQuery()} id={useParams<"EditEResource">()?.id}>
      {(resource) => <EResourceForm resource={resource} />}
    </RecordScreen>
  );
}
