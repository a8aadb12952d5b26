import { useTranslation } from "react-i18next";
import { Screen } from "../../components/frames/Screen";
import { showToast } from "../../components/overlays/toast";
import { useAppNavigation } from "../../routes/navigation";
import { ProfileForm } from "./ProfileForm";

export function EditProfileScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const onSaved = () => {
    showToast(t("common.saved"));
    navigation.goBack();
  };
  return (
    <Screen>
      <ProfileForm submitLabel={t("common.save")} onSaved={onSaved} />
    </Screen>
  );
}
