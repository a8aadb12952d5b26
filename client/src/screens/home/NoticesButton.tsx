import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/buttons/IconButton";
import { useHome } from "../../hooks/useHome";
import { useAppNavigation } from "../../routes/navigation";

export function NoticesButton() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const count = useHome().unreadNotices;
  return (
    <IconButton
      icon={count > 0 ? "notifications" : "notifications-none"}
      label={count > 0 ? t("home.unread", { number: count }) : t("more.rows.Notices")}
      badge={count}
      onPress={() => navigate("Notices")}
    />
  );
}
