import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Barcode } from "../../components/barcodes/Barcode";
import { Card } from "../../components/cards/Card";
import { Screen } from "../../components/frames/Screen";
import { Logo } from "../../components/icons/Logo";
import { Chip } from "../../components/status/Chip";
import { AppText } from "../../components/text/AppText";
import { useHome } from "../../hooks/useHome";

export function LibraryCardScreen() {
  const { t } = useTranslation();
  const { user, settings } = useHome();
  return (
    <Screen width="narrow">
      <Card>
        <View className="flex-row items-center gap-3">
          <Logo size={40} />
          <AppText bold className="flex-1">
            {settings.libraryName || t("common.appName")}
          </AppText>
        </View>
        <View className="pt-4">
          <AppText variant="subheading">{user.name}</AppText>
          {user.patronType && (
            <AppText tone="muted">{t(`account.patronTypes.${user.patronType}`)}</AppText>
          )}
        </View>
        {user.verified && <Chip tone="good" icon="verified" label={t("account.verified")} />}
        {user.suspended && <Chip tone="bad" label={t("account.suspended")} />}
        <Barcode value={user.cardBarcode} height={120} />
      </Card>
      <AppText tone="muted" className="px-4 text-center">
        {t("account.cardHelp")}
      </AppText>
    </Screen>
  );
}
