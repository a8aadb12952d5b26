import { Screen } from "../../components/frames/Screen";
import { useParams } from "../../routes/navigation";
import { linksApi } from "../../services/links";
import { EResourceForm } from "./EResourceForm";

export function EditEResourceScreen() {
  const id = useParams<"EditEResource">()?.id;
  return (
    <Screen query={linksApi.useEResourcesQuery()}>
      {({ results }) => <EResourceForm resource={results.find((row) => row.id === id)} />}
    </Screen>
  );
}
