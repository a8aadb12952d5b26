import { bookableDates, MINUTE } from "@library-patron/contract";
import { useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Strip } from "../../components/fields/Strip";
import { QueryView } from "../../components/frames/QueryView";
import { column } from "../../components/frames/column";
import { useCramped } from "../../hooks/useCramped";
import { useFormat } from "../../hooks/useFormat";
import { useSettings } from "../../hooks/useHome";
import { useNow } from "../../hooks/useNow";
import { bookingsApi } from "../../services/bookings";
import { GridFilters, type Wishes } from "./GridFilters";
import { GridFiltersButton } from "./GridFiltersButton";
import { ResourceGrid } from "./ResourceGrid";

/** Rooms and PCs, which differ only in the route that leads here. */
export function AvailabilityScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const kind = useRoute().name === "Pcs" ? "pc" : "room";
  const dates = bookableDates(useNow(), useSettings().timeZone);
  const [chosen, setChosen] = useState("");
  const [wishes, setWishes] = useState<Wishes>({ time: "", people: 1 });
  const cramped = useCramped();
  const date = dates.includes(chosen) ? chosen : (dates[0] ?? "");
  const query = bookingsApi.useAvailabilityQuery(
    { query: { kind, date, people: wishes.people } },
    { pollingInterval: MINUTE },
  );

  const days = dates.map((value) => ({
    value,
    label: format.weekday(value),
    detail: format.custom(value, { day: "numeric" }),
  }));
  const filters = { wishes, onChange: setWishes, withPeople: kind === "room" };
  return (
    <View className={`flex-1 gap-2 pt-2 ${column("wide")}`}>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <Strip label={t("bookings.date")} options={days} value={date} onChange={setChosen} />
        </View>
        {cramped && <GridFiltersButton {...filters} />}
      </View>
      {!cramped && <GridFilters {...filters} />}
      <QueryView query={query}>
        {(availability) => <ResourceGrid availability={availability} time={wishes.time} />}
      </QueryView>
    </View>
  );
}
