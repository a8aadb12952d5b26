import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Screen } from "../../components/frames/Screen";
import { AppText } from "../../components/text/AppText";
import { ProfileForm } from "./ProfileForm";
import { useSignOut } from "./useSignOut";

export function CompleteProfileScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen centred width="narrow">
      <View className="gap-1 pb-1 pt-6">
        <AppText variant="heading" level={1} className="text-center">
          {t("account.welcome")}
        </AppText>
        <AppText tone="muted" className="text-center">
          {t("account.completeHelp")}
        </AppText>
      </View>
      <ProfileForm submitLabel={t("account.saveAndContinue")} />
      <Button variant="quiet" label={t("account.signOut")} {...signOut} />
    </Screen>
  );
}
