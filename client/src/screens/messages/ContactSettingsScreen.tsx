import { settingsChange } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { FormText } from "../../components/forms/FormText";
import { useSettings } from "../../hooks/useHome";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { SettingsFormScreen } from "../desk/setup/SettingsFormScreen";

export function ContactSettingsScreen() {
  const { t } = useTranslation();
  const { hours, libraryPhone, libraryEmail } = useSettings();
  const form = useSchemaForm(settingsChange, { hours, libraryPhone, libraryEmail });
  return (
    <SettingsFormScreen form={form}>
      <FormText form={form} name="hours" label={t("messages.hours")} multiline />
      <FormText form={form} name="libraryPhone" label={t("messages.phone")} inputMode="tel" />
      <FormText
        form={form}
        name="libraryEmail"
        label={t("messages.email")}
        inputMode="email"
        autoCapitalize="none"
      />
    </SettingsFormScreen>
  );
}
