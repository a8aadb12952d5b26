import { CommonActions } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { RowProps } from "../components/cards/Row";
import { useAppNavigation } from "./navigation";
import { SCREENS } from "./screens";

/** A row for each screen that asks for one on the Staff tab. */
export function useStaffRows(): RowProps[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return SCREENS.filter((screen) => screen.staffRow).map(({ name, title, staffRow }) => ({
    label: t(title),
    icon: staffRow,
    onPress: () => navigation.dispatch(CommonActions.navigate(name)),
  }));
}
