import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Icon } from "../../components/icons/Icon";
import { AppText } from "../../components/text/AppText";
import { useOffline } from "../../hooks/useOffline";
import { useAppNavigation } from "../../routes/navigation";
import { useDeskOnly, useLocationDenied } from "./useDeskOnly";

/** The way to self-checkout, for one title or for any. Where that is barred, the way to the desk. */
export function BorrowButton({ itemId }: { itemId?: string }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const offline = useOffline();
  const deskOnly = useDeskOnly();
  const denied = useLocationDenied();
  const open = () => navigate("Borrow", itemId ? { itemId } : undefined);

  if (!deskOnly && !denied) {
    return (
      <Button
        icon="qr-code-scanner"
        label={t(itemId ? "borrow.borrow" : "borrow.scanToBorrow")}
        className={itemId ? "" : "py-5"}
        disabled={offline}
        onPress={open}
      />
    );
  }
  return (
    <Pressable
      role="button"
      onPress={open}
      className="flex-row items-center gap-3 rounded-xl border-2 border-outline py-3 pl-3 pr-2 active:bg-ink/10"
    >
      <Icon name="support-agent" />
      <View className="flex-1">
        <AppText bold>{t("borrow.atTheDesk")}</AppText>
        <AppText variant="small" tone="muted">
          {t(`borrow.deskReasons.${deskOnly ?? "denied"}`)}
        </AppText>
      </View>
      <Icon name="chevron-right" colour="ink-muted" />
    </Pressable>
  );
}
