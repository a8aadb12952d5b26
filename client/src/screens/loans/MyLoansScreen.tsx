import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Strip } from "../../components/fields/Strip";
import { column } from "../../components/frames/column";
import { useParams, type TabParams } from "../../routes/navigation";
import { ReservationList } from "../reservations/ReservationList";
import { HistoryList } from "./HistoryList";
import { OpenLoanList } from "./OpenLoanList";

const LISTS = { loans: OpenLoanList, reservations: ReservationList, history: HistoryList };
const TABS = ["loans", "reservations", "history"] as const;

export function MyLoansScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, "MyLoans">>();
  const asked = useParams<"MyLoans">()?.tab;
  const tab = TABS.find((name) => name === asked) ?? "loans";
  const List = LISTS[tab];
  return (
    <View className="flex-1">
      <View className={`pb-1 pt-2 ${column()}`}>
        <Strip
          label={t("common.tabs.MyLoans")}
          options={TABS.map((value) => ({ value, label: t(`loans.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      </View>
      <List />
    </View>
  );
}
