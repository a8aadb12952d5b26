import { useIsFocused } from "@react-navigation/native";
import { MINUTE } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/cards/RowGroup";
import { Screen } from "../../components/frames/Screen";
import { useAppNavigation } from "../../routes/navigation";
import { useStaffRows } from "../../routes/useStaffRows";
import { deskApi } from "../../services/desk";
import { CheckInStation } from "./checkIn/CheckInStation";
import { Columns } from "./Columns";
import { SetupChecklist } from "./setup/SetupChecklist";

const ADMINISTRATION = [
  ["DeskSettings", "tune"],
  ["MachineTokens", "vpn-key"],
  ["DeskActivity", "history"],
] as const;

export function StaffScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const services = useStaffRows();
  // Drop points and patrons fill the lists while this screen stands open.
  const query = deskApi.useDeskCountsQuery(undefined, {
    pollingInterval: useIsFocused() ? MINUTE : 0,
  });
  const counts = query.data;
  const lists = [
    ["PendingReturns", "assignment-return", counts?.pendingReturns],
    ["OverdueLoans", "schedule", counts?.overdue],
    ["HoldShelf", "inventory-2", counts?.holds],
    ["HoldTasks", "label", counts?.tasks.hold_shelf],
    ["ReshelveTasks", "shelves", counts?.tasks.reshelve],
    ["DropPointTasks", "move-to-inbox", counts?.tasks.drop_point],
  ] as const;

  return (
    <Screen query={query} width="wide">
      <Columns
        main={
          <>
            {counts && <SetupChecklist hasCatalogue={counts.hasCatalogue} />}
            <CheckInStation />
          </>
        }
        side={
          <>
            <RowGroup
              title={t("desk.groups.circulation")}
              rows={[
                {
                  icon: "person-search",
                  label: t("desk.screens.Patrons"),
                  onPress: () => navigate("Patrons"),
                },
                {
                  icon: "manage-search",
                  label: t("desk.screens.Copy"),
                  onPress: () => navigate("Copy"),
                },
                ...lists.map(([screen, icon, badge]) => ({
                  icon,
                  badge,
                  label: t(`desk.screens.${screen}`),
                  onPress: () => navigate(screen),
                })),
              ]}
            />
            <RowGroup title={t("desk.groups.services")} rows={services} />
            <RowGroup
              title={t("desk.groups.administration")}
              rows={ADMINISTRATION.map(([screen, icon]) => ({
                icon,
                label: t(`desk.screens.${screen}`),
                onPress: () => navigate(screen),
              }))}
            />
          </>
        }
      />
    </Screen>
  );
}
