import { MissingRecord } from "../../../components/forms/MissingRecord";
import { Screen } from "../../../components/frames/Screen";
import { useParams } from "../../../routes/navigation";
import { floorsApi } from "../../../services/floors";
import { PinForm } from "./PinForm";

export function EditPinScreen() {
  const { floorId, id } = useParams<"EditPin">();
  const query = floorsApi.useFloorsQuery();
  return (
    <Screen query={query}>
      {({ results }) => {
        const floor = results.find((each) => each.id === floorId);
        const pin = floor?.pins.find((each) => each.id === id);
        if (!floor || (id && !pin)) return <MissingRecord loading={query.isFetching} />;
        return <PinForm key={id} floor={floor} pin={pin} />;
      }}
    </Screen>
  );
}
