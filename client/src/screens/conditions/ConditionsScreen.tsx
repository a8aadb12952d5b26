import type { Area } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { QueryList } from "../../components/frames/QueryList";
import { useAccount } from "../../hooks/useHome";
import { useAppNavigation } from "../../routes/navigation";
import { conditionsApi } from "../../services/conditions";
import { AreaCard } from "./AreaCard";
import { WHILE_WATCHED } from "./polling";

export function ConditionsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { favouriteAreaIds } = useAccount();
  const query = conditionsApi.useAreasQuery(undefined, WHILE_WATCHED);
  const rank = (area: Area) => (favouriteAreaIds.includes(area.id) ? 0 : 1);
  return (
    <QueryList
      query={query}
      rowsOf={({ results }) => [...results].sort((a, b) => rank(a) - rank(b))}
      keyOf={(area) => area.id}
      renderRow={(area) => (
        <AreaCard area={area} onPress={() => navigation.navigate("Area", { id: area.id })} />
      )}
      empty={{ icon: "air", title: t("conditions.empty"), text: t("conditions.emptyHelp") }}
    />
  );
}
