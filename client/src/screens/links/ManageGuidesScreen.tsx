import { useTranslation } from "react-i18next";
import { RecordList } from "../../components/forms/RecordList";
import { useAppNavigation } from "../../routes/navigation";
import { linksApi } from "../../services/links";

export function ManageGuidesScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <RecordList
      query={linksApi.useGuidesQuery()}
      cardOf={({ title, url }) => ({ title, subtitle: url })}
      addLabel={t("links.addGuide")}
      onEdit={(params) => navigate("EditGuide", params)}
      empty={{ icon: "menu-book", title: t("links.noGuides"), text: t("links.addFirst") }}
    />
  );
}
