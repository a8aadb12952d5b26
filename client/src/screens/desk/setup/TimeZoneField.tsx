import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { FormText } from "../../../components/forms/FormText";
import type { SettingsForm } from "./useSettingsForm";

export function TimeZoneField({ form }: { form: SettingsForm }) {
  const { t } = useTranslation();
  const typed = useWatch({ control: form.control, name: "timeZone" });
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return (
    <>
      <FormText
        form={form}
        name="timeZone"
        label={t("desk.settings.labels.timeZone")}
        hint={t("desk.settings.timeZoneHint")}
        invalidText={t("desk.settings.notATimeZone")}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {typed !== timeZone && (
        <Button
          variant="outlined"
          icon="public"
          label={t("desk.settings.useZone", { timeZone })}
          onPress={() =>
            form.setValue("timeZone", timeZone, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </>
  );
}
