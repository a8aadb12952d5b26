import { LANGUAGES, NOTICE_KINDS } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { RowGroup } from "../../components/cards/RowGroup";
import { RadioGroup } from "../../components/fields/RadioGroup";
import { Screen } from "../../components/frames/Screen";
import { useAccount } from "../../hooks/useHome";
import { useAppNavigation } from "../../routes/navigation";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { preferencesChanged, THEME_CHOICES } from "../../store/preferences";
import { LANGUAGE_NAMES } from "../../translations/languageNames";
import { DeleteAccountButton } from "./DeleteAccountButton";
import { ProfileCard } from "./ProfileCard";
import { useChangeAccount } from "./useChangeAccount";
import { useSignOut } from "./useSignOut";

export function ProfileScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const dispatch = useAppDispatch();
  const theme = useAppSelector((state) => state.preferences.theme);
  const { language, mutedNotices } = useAccount();
  const change = useChangeAccount();
  const signOut = useSignOut();
  const total = NOTICE_KINDS.length;

  return (
    <Screen>
      <ProfileCard />
      <RowGroup
        rows={[
          { icon: "edit", label: t("account.editProfile"), onPress: () => navigate("EditProfile") },
          {
            icon: "notifications",
            label: t("notices.settings"),
            detail: t("notices.switchedOn", { on: total - mutedNotices.length, total }),
            onPress: () => navigate("NoticeSettings"),
          },
          {
            icon: "lock",
            label: t("account.changePassword"),
            onPress: () => navigate("ChangePassword"),
          },
        ]}
      />
      <RadioGroup
        label={t("account.language")}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={(language) => change.run({ body: { language } })}
        disabled={change.disabled}
      />
      <RadioGroup
        label={t("account.theme")}
        options={THEME_CHOICES.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
        value={theme}
        onChange={(theme) => dispatch(preferencesChanged({ theme }))}
      />
      <Button
        variant="outlined"
        icon="logout"
        label={t("account.signOut")}
        {...signOut}
        className="mt-2"
      />
      <DeleteAccountButton />
    </Screen>
  );
}
