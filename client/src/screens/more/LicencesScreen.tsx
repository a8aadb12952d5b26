import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/cards/RowGroup";
import { Screen } from "../../components/frames/Screen";
import { AppText } from "../../components/text/AppText";
import licences from "./licences.json";

export function LicencesScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppText tone="muted">{t("more.licencesHelp")}</AppText>
      <RowGroup rows={licences.map(({ name, licence }) => ({ label: name, detail: licence }))} />
    </Screen>
  );
}
