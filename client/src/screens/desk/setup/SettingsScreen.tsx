import type { SettingsChange } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { RowGroup } from "../../../components/cards/RowGroup";
import { Section } from "../../../components/cards/Section";
import { FormNumber } from "../../../components/forms/FormNumber";
import { FormSwitch } from "../../../components/forms/FormSwitch";
import { FormText } from "../../../components/forms/FormText";
import { Screen } from "../../../components/frames/Screen";
import { showToast } from "../../../components/overlays/toast";
import { ActionMessage } from "../../../components/status/ActionMessage";
import { AppText } from "../../../components/text/AppText";
import { useAction } from "../../../hooks/useAction";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useAppNavigation } from "../../../routes/navigation";
import { deskApi } from "../../../services/desk";
import { Columns } from "../Columns";
import { PositionFields } from "./PositionFields";
import { TimeZoneField } from "./TimeZoneField";
import { useSettingsForm } from "./useSettingsForm";

const LOAN_RULES = [
  "loanDays",
  "maxLoans",
  "maxRenewals",
  "renewalGraceDays",
  "dueSoonDays",
  "holdPickupDays",
] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useSettingsForm();
  const { isDirty, dirtyFields } = form.formState;
  const release = useLeaveGuard(isDirty);
  const save = useAction(deskApi.endpoints.changeDeskSettings, {
    inline: true,
    onSuccess() {
      release();
      showToast(t("common.saved"));
      navigation.goBack();
    },
  });
  // Only what was edited, so that a colleague's change to another setting stands.
  const submit = form.handleSubmit((settings) => {
    const edited = Object.entries(settings).filter(([name]) => name in dirtyFields);
    return save.run({ body: Object.fromEntries(edited) as SettingsChange });
  });
  const bound = (name: keyof SettingsChange) => ({
    form,
    name,
    label: t(`desk.settings.labels.${name}`),
  });

  return (
    <Screen
      width="wide"
      footer={
        <>
          <ActionMessage action={save} />
          <Button
            label={t("common.save")}
            action={save}
            onPress={submit}
            className="w-full max-w-md self-end"
          />
        </>
      }
    >
      <Columns
        main={
          <>
            <Section title={t("desk.settings.selfCheckout")}>
              <AppText tone="muted">{t("desk.settings.positionHelp")}</AppText>
              <PositionFields form={form} />
              <FormNumber {...bound("checkoutRadiusMetres")} />
              <RowGroup>
                <FormSwitch {...bound("verifiedOnly")} />
              </RowGroup>
            </Section>
            <Section title={t("desk.settings.library")}>
              <TimeZoneField form={form} />
              <FormText {...bound("libraryName")} />
              <FormText {...bound("pickupPlace")} hint={t("desk.settings.pickupHint")} />
            </Section>
          </>
        }
        side={
          <Section title={t("desk.settings.loans")}>
            <AppText tone="muted">{t("desk.settings.loansHelp")}</AppText>
            {LOAN_RULES.map((name) => (
              <FormNumber key={name} {...bound(name)} onSubmitEditing={() => submit()} />
            ))}
          </Section>
        }
      />
    </Screen>
  );
}
