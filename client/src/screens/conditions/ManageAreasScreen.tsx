import { useTranslation } from "react-i18next";
import { RecordList } from "../../components/forms/RecordList";
import { useAppNavigation } from "../../routes/navigation";
import { conditionsApi } from "../../services/conditions";

export function ManageAreasScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <RecordList
      query={conditionsApi.useAreasQuery()}
      cardOf={({ name, floorName, stale, latest }) => ({
        title: name,
        subtitle: floorName,
        chips: [stale && { label: t(latest ? "conditions.stale" : "conditions.noReadings") }],
      })}
      addLabel={t("conditions.addArea")}
      onEdit={(params) => navigate("EditArea", params)}
      empty={{ icon: "sensors", title: t("conditions.noAreas"), text: t("conditions.noAreasHelp") }}
    />
  );
}
