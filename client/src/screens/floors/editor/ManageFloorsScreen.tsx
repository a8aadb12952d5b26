import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { ListCard } from "../../../components/cards/ListCard";
import { resultsOf } from "../../../components/frames/query";
import { QueryList } from "../../../components/frames/QueryList";
import { useAppNavigation } from "../../../routes/navigation";
import { floorsApi } from "../../../services/floors";

export function ManageFloorsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const edit = (id?: string) => navigation.navigate("EditFloor", { id });
  return (
    <QueryList
      query={floorsApi.useFloorsQuery()}
      rowsOf={resultsOf}
      keyOf={(floor) => floor.id}
      header={<Button label={t("floors.addFloor")} icon="add" onPress={edit} />}
      renderRow={({ id, name, level, pins }) => (
        <ListCard
          title={name}
          subtitle={t("floors.floorSummary", { level, count: pins.length })}
          onPress={() => edit(id)}
        />
      )}
      empty={{ icon: "layers", title: t("floors.noFloors"), text: t("floors.noFloorsHelp") }}
    />
  );
}
