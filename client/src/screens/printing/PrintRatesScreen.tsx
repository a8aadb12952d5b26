import { settingsChange } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { FormNumber } from "../../components/forms/FormNumber";
import { AppText } from "../../components/text/AppText";
import { useSettings } from "../../hooks/useHome";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { SettingsFormScreen } from "../messages/SettingsFormScreen";

export function PrintRatesScreen() {
  const { t } = useTranslation();
  const { printCentsMono, printCentsColour } = useSettings();
  const form = useSchemaForm(settingsChange, { printCentsMono, printCentsColour });
  return (
    <SettingsFormScreen form={form}>
      <AppText tone="muted">{t("printing.ratesHint")}</AppText>
      <FormNumber form={form} name="printCentsMono" label={t("printing.monoRate")} />
      <FormNumber form={form} name="printCentsColour" label={t("printing.colourRate")} />
    </SettingsFormScreen>
  );
}
