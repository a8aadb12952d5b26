import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { ListCard } from "../../components/cards/ListCard";
import { resultsOf } from "../../components/frames/query";
import { QueryList } from "../../components/frames/QueryList";
import { useAppNavigation } from "../../routes/navigation";
import { conditionsApi } from "../../services/conditions";

export function ManageAreasScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const edit = (id?: string) => navigation.navigate("EditArea", { id });
  return (
    <QueryList
      query={conditionsApi.useAreasQuery()}
      rowsOf={resultsOf}
      keyOf={(area) => area.id}
      header={<Button label={t("conditions.addArea")} icon="add" onPress={edit} />}
      renderRow={({ id, name, floorName, stale, latest }) => (
        <ListCard
          title={name}
          subtitle={floorName}
          chips={[stale && { label: t(latest ? "conditions.stale" : "conditions.noReadings") }]}
          onPress={() => edit(id)}
        />
      )}
      empty={{ icon: "sensors", title: t("conditions.noAreas"), text: t("conditions.noAreasHelp") }}
    />
  );
}
