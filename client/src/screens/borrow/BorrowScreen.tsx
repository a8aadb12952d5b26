import { useTranslation } from "react-i18next";
import { Screen } from "../../components/frames/Screen";
import { EmptyState } from "../../components/status/EmptyState";
import { useAppNavigation } from "../../routes/navigation";
import { SelfCheckout } from "./SelfCheckout";
import { useDeskOnly } from "./useDeskOnly";

export function BorrowScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const deskOnly = useDeskOnly();
  if (!deskOnly) return <SelfCheckout />;
  return (
    <Screen>
      <EmptyState
        icon="support-agent"
        title={t("borrow.atTheDesk")}
        text={t(`borrow.deskReasons.${deskOnly}`)}
        action={{ label: t("borrow.showCard"), onPress: () => navigate("LibraryCard") }}
      />
    </Screen>
  );
}
