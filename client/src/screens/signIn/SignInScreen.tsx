import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Screen } from "../../components/frames/Screen";
import { Logo } from "../../components/icons/Logo";
import { Message } from "../../components/status/Message";
import { AppText } from "../../components/text/AppText";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { preferencesChanged } from "../../store/preferences";
import { LANGUAGE_NAMES } from "../../translations/languageNames";
import { DemoSignIns } from "./DemoSignIns";
import { SignInForm } from "./SignInForm";

export function SignInScreen() {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const expired = useAppSelector((state) => state.session.expired);
  const language = i18n.language === "en" ? "de" : "en";
  return (
    <Screen centred width="narrow">
      <View className="items-center gap-1 pb-1 pt-6">
        <Logo size={64} />
        <AppText variant="heading" level={1} className="mt-2 text-center">
          {t("common.appName")}
        </AppText>
        <AppText tone="muted" className="text-center">
          {t("account.tagline")}
        </AppText>
      </View>
      {expired && <Message tone="caution" text={t("account.sessionEnded")} />}
      <DemoSignIns />
      <SignInForm />
      <Button
        variant="quiet"
        icon="language"
        label={LANGUAGE_NAMES[language]}
        onPress={() => dispatch(preferencesChanged({ language }))}
        className="-mt-3"
      />
    </Screen>
  );
}
