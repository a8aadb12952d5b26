import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../routes/navigation";

/** The way on from an empty list. */
export function useSearchAction() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return {
    label: t("search.field"),
    onPress: () => navigate("Tabs", { screen: "Search" }, { pop: true }),
  };
}
