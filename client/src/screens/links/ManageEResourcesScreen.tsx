import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { useAppNavigation } from "../../routes/navigation";
import { EResourceList } from "./EResourceList";

export function ManageEResourcesScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <EResourceList
      onPress={({ id }) => navigate("EditEResource", { id })}
      header={
        <Button
          label={t("links.addEResource")}
          icon="add"
          onPress={() => navigate("EditEResource")}
        />
      }
    />
  );
}
