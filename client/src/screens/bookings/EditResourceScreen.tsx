import { Screen } from "../../components/frames/Screen";
import { useParams } from "../../routes/navigation";
import { bookingsApi } from "../../services/bookings";
import { ResourceBookings } from "./ResourceBookings";
import { ResourceForm } from "./ResourceForm";

export function EditResourceScreen() {
  const id = useParams<"EditResource">()?.id;
  return (
    <Screen query={bookingsApi.useResourcesQuery()}>
      {({ results }) => {
        const resource = results.find((row) => row.id === id);
        return (
          <>
            <ResourceForm resource={resource} />
            {resource && <ResourceBookings id={resource.id} />}
          </>
        );
      }}
    </Screen>
  );
}
