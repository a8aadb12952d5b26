import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { ListCard } from "../../components/cards/ListCard";
import { resultsOf } from "../../components/frames/query";
import { QueryList } from "../../components/frames/QueryList";
import { useAppNavigation } from "../../routes/navigation";
import { linksApi } from "../../services/links";

export function ManageGuidesScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <QueryList
      query={linksApi.useGuidesQuery()}
      rowsOf={resultsOf}
      keyOf={({ id }) => id}
      header={
        <Button label={t("links.addGuide")} icon="add" onPress={() => navigate("EditGuide")} />
      }
      renderRow={({ id, title, url }) => (
        <ListCard title={title} subtitle={url} onPress={() => navigate("EditGuide", { id })} />
      )}
      empty={{ icon: "menu-book", title: t("links.noGuides"), text: t("links.addFirst") }}
    />
  );
}
