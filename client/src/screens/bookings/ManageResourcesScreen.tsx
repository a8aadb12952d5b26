import { useTranslation } from "react-i18next";
import { RecordList } from "../../components/forms/RecordList";
import { joined } from "../../components/text/wording";
import { useAppNavigation } from "../../routes/navigation";
import { bookingsApi } from "../../services/bookings";

export function ManageResourcesScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <RecordList
      query={bookingsApi.useResourcesQuery()}
      cardOf={({ name, kind, capacity, smart }) => ({
        title: name,
        subtitle: joined(
          t(`bookings.kinds.${kind}`),
          kind === "room" && t("bookings.seats", { count: capacity }),
        ),
        chips: [smart && { label: t("bookings.smart") }],
      })}
      addLabel={t("bookings.add")}
      onEdit={(params) => navigate("EditResource", params)}
      empty={{
        icon: "meeting-room",
        title: t("bookings.noResources"),
        text: t("bookings.noResourcesText"),
      }}
    />
  );
}
