import { useTranslation } from "react-i18next";
import { RecordList } from "../../../components/forms/RecordList";
import { useAppNavigation } from "../../../routes/navigation";
import { floorsApi } from "../../../services/floors";

export function ManageFloorsScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <RecordList
      query={floorsApi.useFloorsQuery()}
      cardOf={({ name, level, pins }) => ({
        title: name,
        subtitle: t("floors.floorSummary", { level, count: pins.length }),
      })}
      addLabel={t("floors.addFloor")}
      onEdit={(params) => navigate("EditFloor", params)}
      empty={{ icon: "layers", title: t("floors.noFloors"), text: t("floors.noFloorsHelp") }}
    />
  );
}
