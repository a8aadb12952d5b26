import type { SettingsChange } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../../components/cards/RowGroup";
import { Section } from "../../../components/cards/Section";
import { FormNumber } from "../../../components/forms/FormNumber";
import { FormSwitch } from "../../../components/forms/FormSwitch";
import { FormText } from "../../../components/forms/FormText";
import { AppText } from "../../../components/text/AppText";
import { Columns } from "../Columns";
import { PositionFields } from "./PositionFields";
import { SettingsFormScreen } from "./SettingsFormScreen";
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
  const form = useSettingsForm();
  const bound = (name: keyof SettingsChange) => ({
    form,
    name,
    label: t(`desk.settings.labels.${name}`),
  });

  return (
    <SettingsFormScreen form={form} long>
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
              <FormNumber key={name} {...bound(name)} />
            ))}
          </Section>
        }
      />
    </SettingsFormScreen>
  );
}
