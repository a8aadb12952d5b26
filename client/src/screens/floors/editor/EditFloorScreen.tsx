import { Screen } from "../../../components/frames/Screen";
import { useParams } from "../../../routes/navigation";
import { floorsApi } from "../../../services/floors";
import { FloorForm } from "./FloorForm";
import { MissingRecord } from "./MissingRecord";

export function EditFloorScreen() {
  const id = useParams<"EditFloor">()?.id;
  const query = floorsApi.useFloorsQuery();
  return (
    <Screen query={query}>
      {({ results }) => {
        const floor = results.find((each) => each.id === id);
        if (id && !floor) return <MissingRecord loading={query.isFetching} />;
        const nextLevel = (results.at(-1)?.level ?? -1) + 1;
        return <FloorForm key={id} floor={floor} nextLevel={nextLevel} />;
      }}
    </Screen>
  );
}
