import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { ListCard } from "../../components/cards/ListCard";
import { QueryList } from "../../components/frames/QueryList";
import { resultsOf } from "../../components/frames/query";
import { useAppNavigation } from "../../routes/navigation";
import { bookingsApi } from "../../services/bookings";

export function ManageResourcesScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <QueryList
      query={bookingsApi.useResourcesQuery()}
      rowsOf={resultsOf}
      keyOf={({ id }) => id}
      header={
        <Button label={t("bookings.add")} icon="add" onPress={() => navigate("EditResource")} />
      }
      renderRow={({ id, name, kind, capacity, smart }) => (
        <ListCard
          title={name}
          subtitle={`${t(`bookings.kinds.${kind}`)} · ${t("bookings.seats", { count: capacity })}`}
          chips={[smart && { label: t("bookings.smart") }]}
          onPress={() => navigate("EditResource", { id })}
        />
      )}
      empty={{ icon: "meeting-room", title: t("bookings.noResources") }}
    />
  );
}
