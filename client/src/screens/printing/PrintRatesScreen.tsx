import { settingsChange } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { FormNumber } from "../../components/forms/FormNumber";
import { FormText } from "../../components/forms/FormText";
import { AppText } from "../../components/text/AppText";
import { useSettings } from "../../hooks/useHome";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { SettingsFormScreen } from "../desk/setup/SettingsFormScreen";

export function PrintRatesScreen() {
  const { t } = useTranslation();
  const { printCentsMono, printCentsColour, currency } = useSettings();
  const form = useSchemaForm(settingsChange, { printCentsMono, printCentsColour, currency });
  return (
    <SettingsFormScreen form={form}>
      <AppText tone="muted">{t("printing.ratesHint")}</AppText>
      <FormNumber form={form} name="printCentsMono" label={t("printing.monoRate")} />
      <FormNumber form={form} name="printCentsColour" label={t("printing.colourRate")} />
      <FormText
        form={form}
        name="currency"
        label={t("desk.settings.labels.currency")}
        hint={t("printing.currencyHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={3}
      />
    </SettingsFormScreen>
  );
}
