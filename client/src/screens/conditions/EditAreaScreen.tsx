import { Screen } from "../../components/frames/Screen";
import { useParams } from "../../routes/navigation";
import { conditionsApi } from "../../services/conditions";
import { MissingRecord } from "../floors/editor/MissingRecord";
import { AreaForm } from "./AreaForm";

export function EditAreaScreen() {
  const id = useParams<"EditArea">()?.id;
  const query = conditionsApi.useAreasQuery();
  return (
    <Screen query={query}>
      {({ results }) => {
        const area = results.find((each) => each.id === id);
        if (id && !area) return <MissingRecord loading={query.isFetching} />;
        return <AreaForm key={id} area={area} />;
      }}
    </Screen>
  );
}
