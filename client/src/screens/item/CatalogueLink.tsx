import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/cards/RowGroup";
import { useAppNavigation } from "../../routes/navigation";

export function CatalogueLink({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const open = () => navigation.navigate("Item", { id: itemId }, { pop: true });
  return (
    <RowGroup rows={[{ icon: "menu-book", label: t("item.showInCatalogue"), onPress: open }]} />
  );
}
