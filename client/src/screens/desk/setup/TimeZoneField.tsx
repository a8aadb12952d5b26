import { asChosenZone, DEFAULT_SETTINGS } from "@library-patron/contract";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { ButtonRow } from "../../../components/buttons/ButtonRow";
import { FormText } from "../../../components/forms/FormText";
import type { SettingsForm } from "./useSettingsForm";

const UNSET = DEFAULT_SETTINGS.timeZone;

export function TimeZoneField({ form }: { form: SettingsForm }) {
  const { t } = useTranslation();
  const typed = useWatch({ control: form.control, name: "timeZone" });
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const choose = (zone: string) =>
    form.setValue("timeZone", zone, { shouldDirty: true, shouldValidate: true });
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
      <ButtonRow>
        {timeZone !== typed && timeZone !== UNSET && (
          <Button
            variant="outlined"
            icon="public"
            label={t("desk.settings.useZone", { timeZone })}
            onPress={() => choose(timeZone)}
          />
        )}
        {typed === UNSET && (
          <Button
            variant="outlined"
            label={t("desk.settings.keepUtc")}
            onPress={() => choose(asChosenZone(UNSET))}
          />
        )}
      </ButtonRow>
    </>
  );
}
