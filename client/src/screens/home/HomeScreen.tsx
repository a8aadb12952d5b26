import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { ButtonRow } from "../../components/buttons/ButtonRow";
import { Screen } from "../../components/frames/Screen";
import { useHomeQuery } from "../../hooks/useHome";
import { useAppNavigation } from "../../routes/navigation";
import { HomeBookings } from "../bookings/HomeBookings";
import { BorrowButton } from "../borrow/BorrowButton";
import { HomeConditions } from "../conditions/HomeConditions";
import { useOfflinePlans } from "../floors/useOfflinePlans";
import { HomeLoans } from "./HomeLoans";
import { NoticesButton } from "./NoticesButton";

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  useOfflinePlans();
  useLayoutEffect(
    () => navigation.setOptions({ headerRight: () => <NoticesButton /> }),
    [navigation],
  );
  return (
    <Screen query={useHomeQuery()}>
      <BorrowButton />
      <ButtonRow>
        <Button
          variant="outlined"
          icon="meeting-room"
          label={t("more.rows.Rooms")}
          onPress={() => navigation.navigate("Rooms")}
        />
        <Button
          variant="outlined"
          icon="badge"
          label={t("home.card")}
          onPress={() => navigation.navigate("LibraryCard")}
        />
      </ButtonRow>
      <HomeLoans />
      <HomeBookings />
      <HomeConditions />
    </Screen>
  );
}
