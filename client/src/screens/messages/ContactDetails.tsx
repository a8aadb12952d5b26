import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Card } from "../../components/cards/Card";
import { RowGroup } from "../../components/cards/RowGroup";
import { Section } from "../../components/cards/Section";
import { showToast } from "../../components/overlays/toast";
import { AppText } from "../../components/text/AppText";
import { useSettings } from "../../hooks/useHome";
import { telUrl } from "./telUrl";

export function ContactDetails() {
  const { t } = useTranslation();
  const { hours, libraryPhone, libraryEmail } = useSettings();
  const open = (url: string) =>
    Linking.openURL(url).catch(() => showToast(t("messages.noApp"), { tone: "bad" }));
  return (
    <>
      {hours !== "" && (
        <Section title={t("messages.hours")}>
          <Card>
            <AppText selectable>{hours}</AppText>
          </Card>
        </Section>
      )}
      <RowGroup
        rows={[
          libraryPhone !== "" && {
            icon: "call",
            label: t("messages.call"),
            detail: libraryPhone,
            external: true,
            onPress: () => open(telUrl(libraryPhone)),
          },
          libraryEmail !== "" && {
            icon: "mail",
            label: t("messages.mail"),
            detail: libraryEmail,
            external: true,
            onPress: () => open(`mailto:${libraryEmail}`),
          },
        ]}
      />
    </>
  );
}
