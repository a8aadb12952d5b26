import { RecordScreen } from "../../components/forms/RecordScreen";
import { useParams } from "../../routes/navigation";
import { bookingsApi } from "../../services/bookings";
import { ResourceForm } from "./ResourceForm";

export function EditResourceScreen() {
  return (
    <RecordScreen query={bookingsApi.useResourcesQuery()} id={useParams<"EditResource">()?.id}>
      {(resource) => <ResourceForm resource={resource} />}
    </RecordScreen>
  );
}
